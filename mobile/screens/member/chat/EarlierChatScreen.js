import { useThreads } from '../../../src/hooks/chat/useThreads';
import ChatThreadScreen from '../../shared/chat/ChatThreadScreen';

/** Opened from the loaded thread list, from which a member's threads are never removed. */
const EarlierChatScreen = ({ route }) => {
  const thread = useThreads().data.find(({ id }) => id === route.params.threadId);
  return <ChatThreadScreen key={thread.id} thread={thread} hasBackButton />;
};

export default EarlierChatScreen;
