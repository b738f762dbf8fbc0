import { createScheduledWorkout, updateScheduledWorkout } from '../../api/schedule';
import { useSession } from '../../context/SessionContext';
import { buildReminderUrl } from '../../domain/coaching/schedule';
import { buildScheduleKey } from '../../offline/coaching/scheduleQueries';
import { mergeIntoListQuery } from '../../offline/listQueries';

export const useScheduleWrites = () => {
  const { api, queryClient, notificationManager, userId } = useSession();
  const applyWorkout = workout =>
    mergeIntoListQuery(queryClient, buildScheduleKey(userId), workout);

  return {
    /** Creates a workout when `workoutId` is undefined. Resolves to the saved workout. */
    saveWorkout: async (workoutId, values) => {
      const workout = await (workoutId
        ? updateScheduledWorkout(api, workoutId, values)
        : createScheduledWorkout(api, values));
      applyWorkout(workout);
      notificationManager.syncNotifications();
      return workout;
    },
    cancelWorkout: async workoutId => {
      applyWorkout(await updateScheduledWorkout(api, workoutId, { status: 'cancelled' }));
      await notificationManager.cancelNotifications(buildReminderUrl(workoutId));
    },
  };
};
