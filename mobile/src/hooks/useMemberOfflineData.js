import { useSession } from '../context/SessionContext';
import { useTrainingProgress } from './workouts/useTrainingProgress';
import { useWorkoutLogs } from './workouts/useWorkoutLogs';

/** Observes everything that must open offline, so that it is cached before its screen is visited. */
export const useMemberOfflineData = () => {
  const { userId } = useSession();
  useTrainingProgress(userId);
  useWorkoutLogs(userId);
};
