import { useMemo } from 'react';

import { getQueuedRecords } from '../../offline/queuedRecords';
import { WORKOUT_LOG_WRITE } from '../../offline/workouts/workoutLogWrite';
import { useQueuedWrites } from '../useQueuedWrites';

/** The saved and deleted logs that have not reached the server. Always empty for a coach. */
export const useQueuedLogs = () => {
  const entries = useQueuedWrites(WORKOUT_LOG_WRITE);
  return useMemo(() => getQueuedRecords(entries), [entries]);
};
