import { createScheduledWorkouts, updateScheduledWorkout } from '../../api/schedule';
import { useSession } from '../../context/SessionContext';
import { buildReminderUrl } from '../../domain/coaching/schedule';
import { mergeIntoListQuery } from '../../offline/cacheUpdates';
import { buildScheduleKey } from '../../offline/coaching/scheduleQueries';

export const useScheduleWrites = () => {
  const { api, queryClient, notificationManager, userId } = useSession();

  const applyWorkouts = async (...workouts) => {
    await mergeIntoListQuery(queryClient, buildScheduleKey(userId), ...workouts);
    notificationManager.syncNotifications();
  };
  const editWorkout = async (workoutId, changes) =>
    applyWorkouts(await updateScheduledWorkout(api, workoutId, changes));

  return {
    addWorkouts: async workouts => applyWorkouts(...(await createScheduledWorkouts(api, workouts))),
    editWorkout,
    cancelWorkout: async workoutId => {
      await editWorkout(workoutId, { status: 'cancelled' });
      await notificationManager.cancelNotifications(buildReminderUrl(workoutId));
    },
  };
};
