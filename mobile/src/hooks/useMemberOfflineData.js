import { useSession } from '../context/SessionContext';
import { useThreads } from './chat/useThreads';
import { useMessageHistory } from './chat/useTimeline';
import { useSchedule } from './coaching/useSchedule';
import { useAvatarUri } from './images/useImageUri';
import { useNutritionTargets } from './nutrition/useNutritionTargets';
import { useRecentFoodsQuery } from './nutrition/useRecentFoods';
import { useCurrentUser } from './useCurrentUser';
import { useTrainingProgress } from './workouts/useTrainingProgress';
import { useWorkoutLogs } from './workouts/useWorkoutLogs';

/** Observes everything that must open offline, so that it is cached before its screen is visited. */
export const useMemberOfflineData = () => {
  const { userId } = useSession();
  useAvatarUri(useCurrentUser());
  useMessageHistory(useThreads().data?.find(thread => thread.isOpen));
  useSchedule(userId);
  useTrainingProgress(userId);
  useWorkoutLogs(userId);
  useNutritionTargets(userId);
  useRecentFoodsQuery();
};
