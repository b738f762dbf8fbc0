import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '../context/SessionContext';

/** Returns the write queue's entries of `type`, oldest first. */
export const useQueuedWrites = type => {
  const { writeQueue } = useSession();
  return useStore(
    writeQueue.store,
    useShallow(state => state.entries.filter(entry => entry.type === type)),
  );
};
