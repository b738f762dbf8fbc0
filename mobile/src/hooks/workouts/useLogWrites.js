import { WORKOUT_LOG_WRITE } from '../../offline/workouts/workoutLogWrite';
import { useRecordWrites } from '../useRecordWrites';

export const useLogWrites = () => useRecordWrites(WORKOUT_LOG_WRITE);
