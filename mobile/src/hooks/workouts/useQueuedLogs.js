import { WORKOUT_LOG_WRITE } from '../../offline/workouts/workoutLogWrite';
import { useQueuedRecords } from '../useQueuedRecords';

export const useQueuedLogs = () => useQueuedRecords(WORKOUT_LOG_WRITE);
