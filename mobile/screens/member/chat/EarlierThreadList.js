import { RowGroup } from '../../../components';
import { useToday } from '../../../src/hooks/useToday';
import ThreadRow from '../../shared/chat/ThreadRow';

const EarlierThreadList = ({ threads, onSelect }) => {
  const today = useToday();
  return (
    <RowGroup>
      {threads.map(thread => (
        <ThreadRow key={thread.id} thread={thread} today={today} onPress={() => onSelect(thread)} />
      ))}
    </RowGroup>
  );
};

export default EarlierThreadList;
