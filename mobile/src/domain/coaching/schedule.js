import moment from 'moment';

import { formatMinutes, formatTime, toDateKey } from '../../utils/dates';

const MISSED_DELAY_HOURS = 24;

const isOverdue = (workout, now) =>
  moment(now).diff(workout.startsAt, 'hours') >= MISSED_DELAY_HOURS;

/** The link that the server gives a workout's reminder. */
export const buildReminderUrl = workoutId => `topset://schedule/${workoutId}`;

/** Returns `workout` as the server stores it once it has received the saved and deleted `logs`. */
export const applyLogsToWorkout = (workout, logs) => {
  const isLogDeleted = logs.some(log => log.id === workout.logId && log.isDeleted);
  if (workout.status === 'cancelled' || (workout.logId && !isLogDeleted)) {
    return workout;
  }
  const savedLog = logs.find(log => log.scheduledWorkoutId === workout.id && !log.isDeleted);
  if (savedLog) {
    return { ...workout, status: 'done', logId: savedLog.id };
  }
  return isLogDeleted
    ? { ...workout, status: isOverdue(workout, moment()) ? 'missed' : 'planned', logId: null }
    : workout;
};

/** Returns the workouts that are not cancelled, earliest first, with `queuedLogs` applied. */
export const listVisibleWorkouts = (workouts, queuedLogs) =>
  workouts
    .filter(workout => workout.status !== 'cancelled')
    .map(workout => applyLogsToWorkout(workout, queuedLogs))
    .sort((left, right) => Date.parse(left.startsAt) - Date.parse(right.startsAt));

/** A planned workout stays the next one until the end of its day, because members arrive late. */
export const findNextWorkout = (sortedWorkouts, today) =>
  sortedWorkouts.find(
    workout => workout.status === 'planned' && toDateKey(workout.startsAt) >= today,
  );

export const isPlannedOn = (workout, dateKey) =>
  workout.status === 'planned' && toDateKey(workout.startsAt) === dateKey;

/** Returns `{from, to}`, the instants that enclose every week with a day in the month of `date`. */
export const getMonthRange = date => ({
  from: moment(date).startOf('month').startOf('isoWeek').toISOString(),
  to: moment(date).endOf('month').startOf('isoWeek').add(1, 'week').toISOString(),
});

/** The phone stores the schedule from this instant on, which bounds the size of its cache. */
export const getOfflineRangeStart = () => getMonthRange(moment().subtract(1, 'month')).from;

/** Returns the workouts on `dateKey`, and those on the other days of its week. */
export const splitWeekWorkouts = (workouts, dateKey) => {
  const weekWorkouts = workouts.filter(workout =>
    moment(dateKey).isSame(workout.startsAt, 'isoWeek'),
  );
  return {
    dayWorkouts: weekWorkouts.filter(workout => toDateKey(workout.startsAt) === dateKey),
    otherWorkouts: weekWorkouts.filter(workout => toDateKey(workout.startsAt) !== dateKey),
  };
};

/** "This week" or "11 Jan – 17 Jan" */
export const formatWeek = (dateKey, today) => {
  const monday = moment(dateKey).startOf('isoWeek');
  return monday.isSame(today, 'isoWeek')
    ? 'This week'
    : `${monday.format('D MMM')} – ${monday.clone().endOf('isoWeek').format('D MMM')}`;
};

/** "Today · 17:30" or "Fri 8 Jan · 07:00" */
export const formatStartTime = ({ startsAt }, today) =>
  `${toDateKey(startsAt) === today ? 'Today' : moment(startsAt).format('ddd D MMM')} · ${formatTime(startsAt)}`;

export const formatReminder = minutes =>
  minutes === 0 ? 'At the start' : `${formatMinutes(minutes)} before`;
