import {
  EmptyState,
  QueryBoundary,
  Row,
  ScreenLayout,
  ScrollContent,
  SectionHeading,
  TabHeader,
} from '../../../components';
import { useThreads } from '../../../src/hooks/chat/useThreads';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import ChatThreadScreen from '../../shared/chat/ChatThreadScreen';
import TimelineSkeleton from '../../shared/chat/TimelineSkeleton';
import EarlierChatsButton from './EarlierChatsButton';
import EarlierThreadList from './EarlierThreadList';
import NotificationsOffButton from './NotificationsOffButton';

const MemberChatScreen = ({ navigation }) => {
  const query = useThreads();
  const refreshAction = useAsyncAction({ action: query.refetch, failureTitle: 'Couldn’t check' });
  const openThread = query.data?.find(thread => thread.isOpen);
  const earlierThreads = query.data?.filter(thread => !thread.isOpen && thread.lastMessage) ?? [];
  const showEarlierThread = thread => navigation.navigate('EarlierChat', { threadId: thread.id });

  if (openThread) {
    const headerAction = (
      <Row gap="xs">
        <NotificationsOffButton />
        {earlierThreads.length > 0 && (
          <EarlierChatsButton threads={earlierThreads} onSelect={showEarlierThread} />
        )}
      </Row>
    );
    return <ChatThreadScreen key={openThread.id} thread={openThread} headerAction={headerAction} />;
  }
  return (
    <ScreenLayout header={<TabHeader title="Chat" />}>
      <QueryBoundary query={query} subject="your chat" placeholder={<TimelineSkeleton />}>
        {() => (
          <ScrollContent onRefresh={query.refetch}>
            <EmptyState
              icon="chatbubble-ellipses-outline"
              title="No coach assigned yet"
              message="Ask the front desk for a coach, and your chat will open here."
              action={{
                label: 'Check again',
                icon: 'refresh',
                isLoading: refreshAction.isRunning,
                onPress: refreshAction.run,
              }}
            />
            {earlierThreads.length > 0 && (
              <>
                <SectionHeading title="Earlier chats" />
                <EarlierThreadList threads={earlierThreads} onSelect={showEarlierThread} />
              </>
            )}
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default MemberChatScreen;
