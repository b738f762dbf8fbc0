import { useMemo } from 'react';

import { getQueuedRecords } from '../offline/queuedRecords';
import { useQueuedWrites } from './useQueuedWrites';

/** The saved and deleted records of `type` that have not reached the server. Always empty for a coach. */
export const useQueuedRecords = type => {
  const entries = useQueuedWrites(type);
  return useMemo(() => getQueuedRecords(entries), [entries]);
};
