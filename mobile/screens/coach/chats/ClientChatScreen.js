import { AppHeader, QueryBoundary, ScreenLayout } from '../../../components';
import { useClientThread } from '../../../src/hooks/chat/useThreads';
import ChatThreadScreen from '../../shared/chat/ChatThreadScreen';
import TimelineSkeleton from '../../shared/chat/TimelineSkeleton';

const ClientChatScreen = ({ route }) => {
  const query = useClientThread(route.params.memberId);

  if (query.data) {
    return <ChatThreadScreen key={query.data.id} thread={query.data} hasBackButton />;
  }
  return (
    <ScreenLayout header={<AppHeader title="Chat" />}>
      <QueryBoundary query={query} subject="this chat" placeholder={<TimelineSkeleton />} />
    </ScreenLayout>
  );
};

export default ClientChatScreen;
