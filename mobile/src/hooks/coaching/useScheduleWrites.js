import { createScheduledWorkouts, updateScheduledWorkout } from '../../api/schedule';
import { useSession } from '../../context/SessionContext';
import { buildReminderUrl } from '../../domain/coaching/schedule';
import { buildScheduleKey } from '../../offline/coaching/scheduleQueries';
import { mergeIntoListQuery } from '../../offline/listQueries';

export const useScheduleWrites = () => {
  const { api, queryClient, notificationManager, userId } = useSession();

  const applyWorkouts = (...workouts) => {
    mergeIntoListQuery(queryClient, buildScheduleKey(userId), ...workouts);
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
