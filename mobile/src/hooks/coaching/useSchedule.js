import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../../context/SessionContext';
import { findPlanDay } from '../../domain/coaching/plans';
import {
  applyLogsToWorkout,
  getMonthRange,
  getOfflineRangeStart,
  listVisibleWorkouts,
} from '../../domain/coaching/schedule';
import {
  buildCurrentScheduleQuery,
  buildScheduledWorkoutQuery,
  buildScheduleRangeQuery,
} from '../../offline/coaching/scheduleQueries';
import { combineQueries } from '../combineQueries';
import { useQueuedLogs } from '../workouts/useQueuedLogs';
import { usePlanAssignments } from './usePlanAssignments';

const attachPlanItems = (workout, assignments) => ({
  ...workout,
  items: findPlanDay(assignments, workout)?.items ?? [],
});

/**
 * A query for scheduled workouts that covers at least the month of `date` (default: today). Each
 * has its plan day's `items`, and a status that includes the queued logs.
 */
export const useSchedule = (memberId, date) => {
  const session = useSession();
  const range = getMonthRange(date);
  const scheduleQuery = useQuery(
    range.from < getOfflineRangeStart()
      ? buildScheduleRangeQuery(session, memberId, range)
      : buildCurrentScheduleQuery(session, memberId),
  );
  const assignmentsQuery = usePlanAssignments(memberId);
  const queuedLogs = useQueuedLogs();
  const workouts = scheduleQuery.data;
  const assignments = assignmentsQuery.data;

  const data = useMemo(
    () =>
      workouts &&
      assignments &&
      listVisibleWorkouts(workouts, queuedLogs).map(workout =>
        attachPlanItems(workout, assignments),
      ),
    [workouts, assignments, queuedLogs],
  );
  return combineQueries([scheduleQuery, assignmentsQuery], data);
};

/** One workout in the form of `useSchedule`: from the stored schedule if it is there, otherwise from the server. */
export const useScheduledWorkout = (memberId, workoutId) => {
  const session = useSession();
  const storedWorkout = useQuery(buildCurrentScheduleQuery(session, memberId)).data?.find(
    ({ id }) => id === workoutId,
  );
  const workoutQuery = useQuery({
    ...buildScheduledWorkoutQuery(session, memberId, workoutId),
    enabled: !storedWorkout,
  });
  const assignmentsQuery = usePlanAssignments(memberId);
  const queuedLogs = useQueuedLogs();
  const workout = storedWorkout ?? workoutQuery.data;
  const assignments = assignmentsQuery.data;

  return combineQueries(
    [workoutQuery, assignmentsQuery],
    workout && assignments && attachPlanItems(applyLogsToWorkout(workout, queuedLogs), assignments),
  );
};
