import {
  EmptyState,
  QueryBoundary,
  RecordList,
  ScreenLayout,
  TabHeader,
} from '../../../components';
import { useQueuedMessages } from '../../../src/hooks/chat/useQueuedMessages';
import { useThreads } from '../../../src/hooks/chat/useThreads';
import { useToday } from '../../../src/hooks/useToday';
import AccountButton from '../../shared/account/AccountButton';
import RejectedMessage from '../../shared/chat/RejectedMessage';
import ThreadRow from '../../shared/chat/ThreadRow';
import NotificationPrompt from '../../shared/notifications/NotificationPrompt';

/** Rejected messages to earlier clients, whose threads the coach can no longer open. */
const OrphanedMessages = ({ threads }) =>
  useQueuedMessages()
    .filter(
      ({ status, threadId }) => status === 'failed' && !threads.some(({ id }) => id === threadId),
    )
    .map(message => <RejectedMessage key={message.clientId} message={message} />);

const CoachChatsScreen = ({ navigation }) => {
  const query = useThreads();
  const today = useToday();

  const renderThread = thread => (
    <ThreadRow
      thread={thread}
      today={today}
      onPress={() => navigation.navigate('ClientChat', { memberId: thread.memberId })}
    />
  );

  return (
    <ScreenLayout header={<TabHeader title="Chats" actions={<AccountButton />} />}>
      <QueryBoundary query={query} subject="your chats" skeleton={{ rowCount: 7 }}>
        {threads => (
          <RecordList
            query={query}
            items={threads}
            renderItem={renderThread}
            header={
              <>
                <OrphanedMessages threads={threads} />
                {threads.length > 0 && <NotificationPrompt message="Know when a client writes." />}
              </>
            }
            emptyState={
              <EmptyState
                icon="chatbubbles-outline"
                title="No chats yet"
                message="When club staff assign you a client, your chat with them appears here."
                action={{ label: 'Check again', icon: 'refresh', onPress: query.refetch }}
              />
            }
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default CoachChatsScreen;
