import { fetchSchedule, fetchScheduledWorkout } from '../../api/schedule';
import { applyLogsToWorkout, getOfflineRangeStart } from '../../domain/coaching/schedule';
import { buildMemberKey } from '../queryKeys';
import { UNCACHED_OPTIONS } from '../queryPersistence';

export const buildScheduleKey = (memberId, ...parts) =>
  buildMemberKey(memberId, 'schedule', ...parts);

/** The stored part of the schedule: last month and everything after it. */
export const buildCurrentScheduleQuery = ({ api }, memberId) => ({
  queryKey: buildScheduleKey(memberId),
  queryFn: () => fetchSchedule(api, { memberId, from: getOfflineRangeStart() }),
});

export const buildScheduleRangeQuery = ({ api }, memberId, range) => ({
  queryKey: buildScheduleKey(memberId, 'range', range),
  queryFn: () => fetchSchedule(api, { memberId, ...range }),
  ...UNCACHED_OPTIONS,
});

export const buildScheduledWorkoutQuery = ({ api }, memberId, workoutId) => ({
  queryKey: buildScheduleKey(memberId, 'workout', workoutId),
  queryFn: () => fetchScheduledWorkout(api, workoutId),
  ...UNCACHED_OPTIONS,
});

export const applyLogToSchedule = ({ queryClient, userId }, log) =>
  queryClient.setQueryData(buildScheduleKey(userId), workouts =>
    workouts?.map(workout => applyLogsToWorkout(workout, [log])),
  );
