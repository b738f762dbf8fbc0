import moment from 'moment';

import fieldLimits from '../../api/fieldLimits.json';
import { formatMinutes, formatTime, toDateKey } from '../../utils/dates';
import { createTextParser } from '../fieldParsers';

const REMINDER_PRESETS = [0, 15, 30, 60, 120, 1440];
const DEFAULT_HOUR = 18;

export const FREE_WORKOUT = { planId: null, dayIndex: null, title: 'Workout' };

export const REPEAT_OPTIONS = [1, 4, 8, 12].map(value => ({
  value,
  label: value === 1 ? 'Off' : `${value} weeks`,
}));

export const SCHEDULE_PARSERS = {
  title: createTextParser({
    ...fieldLimits.ScheduledWorkoutInput.title,
    requiredMessage: 'Enter a name.',
  }),
};

/** The presets, plus `savedMinutes` if it is not one of them. */
export const listReminderOptions = savedMinutes =>
  [...new Set([...REMINDER_PRESETS, savedMinutes])]
    .sort((left, right) => left - right)
    .map(value => ({ value, label: value === 0 ? 'At the start' : formatMinutes(value) }));

/** The evening of `date`, or the next full hour if that is later. */
const suggestStartTime = date =>
  moment
    .max(moment(date).hour(DEFAULT_HOUR), moment().add(1, 'hour'))
    .startOf('hour')
    .toISOString();

/** `workout` is a saved workout, or the fields of a new one that are already known. */
export const createScheduleInputs = (workout, suggestedDate) => {
  const {
    planId,
    dayIndex,
    title,
    reminderMinutes = 15,
    startsAt = suggestStartTime(suggestedDate),
  } = { ...FREE_WORKOUT, ...workout };
  return {
    planDay: { planId, dayIndex },
    title,
    date: toDateKey(startsAt),
    time: startsAt,
    reminderMinutes,
    weekCount: 1,
  };
};

const combineDateAndTime = ({ date, time }) => moment(`${date}T${formatTime(time)}`);

/** An unchanged time may be in the past, so that a missed workout can be renamed. */
export const validateStartTime = (values, savedStartsAt) => {
  const startsAt = combineDateAndTime(values);
  const isUnchanged = savedStartsAt && startsAt.isSame(savedStartsAt, 'minute');
  return !isUnchanged && startsAt.isBefore(moment(), 'minute')
    ? { time: 'This time has passed.' }
    : null;
};

export const buildScheduledWorkout = ({ planDay, date, time, ...fields }) => ({
  ...fields,
  ...planDay,
  startsAt: combineDateAndTime({ date, time }).toISOString(),
});

/** Adds calendar weeks, so that each workout keeps the local time across a daylight saving change. */
export const repeatWorkoutWeekly = (workout, weekCount) =>
  Array.from({ length: weekCount }, (_, weekIndex) => ({
    ...workout,
    startsAt: moment(workout.startsAt).add(weekIndex, 'weeks').toISOString(),
  }));
