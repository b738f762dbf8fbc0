import { useNavigation } from '@react-navigation/native';

import { AppIcon, IconTile, ListRow } from '../../../components';
import { formatDay } from '../../../src/utils/dates';

const EXCERPT_LENGTH = 160;

/** `hasExcerpt` adds the start of the body after the date. */
const AnnouncementRow = ({ announcement, hasExcerpt = false }) => {
  const navigation = useNavigation();
  const { id, title, body, publishedAt, isRead } = announcement;
  const day = formatDay(publishedAt);
  const excerpt = body.replace(/\s+/g, ' ').slice(0, EXCERPT_LENGTH);

  return (
    <ListRow
      leading={<IconTile icon={isRead ? 'megaphone-outline' : 'megaphone'} />}
      title={title}
      titleVariant={isRead ? 'body' : 'bodyStrong'}
      subtitle={hasExcerpt ? `${day} · ${excerpt}` : day}
      trailing={!isRead && <AppIcon name="ellipse" size={10} color="primary" />}
      label={isRead ? `${title}, ${day}` : `Unread: ${title}, ${day}`}
      onPress={() => navigation.navigate('Announcement', { announcementId: id })}
    />
  );
};

export default AnnouncementRow;
