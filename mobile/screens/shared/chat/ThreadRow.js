import { AppText, Column, ListRow, StatusBadge } from '../../../components';
import { formatActivityTime, formatThreadPreview } from '../../../src/domain/chat/formatting';
import UserPhoto from '../images/UserPhoto';

const ThreadRow = ({ thread, today, onPress }) => {
  const { peer, lastMessage, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const preview = formatThreadPreview(thread);
  const time = lastMessage && formatActivityTime(lastMessage.sentAt, today);

  return (
    <ListRow
      label={[peer.name, isUnread && `${unreadCount} unread`, time, preview]
        .filter(Boolean)
        .join(', ')}
      leading={<UserPhoto user={peer} />}
      title={peer.name}
      subtitle={preview}
      subtitleLineLimit={isUnread ? 2 : 1}
      trailing={
        time && (
          <Column align="flex-end" gap="xs">
            <AppText
              variant={isUnread ? 'captionStrong' : 'caption'}
              color={isUnread ? 'primary' : 'textSubtle'}
            >
              {time}
            </AppText>
            {isUnread && <StatusBadge tone="primary" label={String(unreadCount)} />}
          </Column>
        )
      }
      onPress={onPress}
    />
  );
};

export default ThreadRow;
