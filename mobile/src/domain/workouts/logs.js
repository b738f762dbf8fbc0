import moment from 'moment';

import { sumBy } from '../../utils/numbers';
import { mergeRecords } from '../recordMerge';

export const getLogTitle = log => log.title ?? 'Workout';

export const getExerciseSets = (log, exerciseId) =>
  log.sets.filter(set => set.exerciseId === exerciseId);

/** Returns the log's exercise ids in the order performed. */
export const getExerciseIds = log => [...new Set(log.sets.map(set => set.exerciseId))];

export const computeDurationMinutes = ({ startedAt, endedAt }) =>
  Math.max(Math.round(moment(endedAt).diff(startedAt, 'minutes', true)), 1);

export const computeVolumeKg = log => sumBy(log.sets, set => (set.weightKg ?? 0) * (set.reps ?? 0));

/** Applies saved and deleted logs to `logs`, newest first. */
export const mergeLogs = (logs, changedLogs) =>
  mergeRecords(logs, changedLogs).sort(
    (left, right) => Date.parse(right.startedAt) - Date.parse(left.startedAt),
  );

/** Returns `log` as one exercise's history sees it: only that exercise's sets, and deleted if it has none. */
export const restrictLogToExercise = (log, exerciseId) => {
  const sets = getExerciseSets(log, exerciseId);
  return { ...log, sets, isDeleted: log.isDeleted || sets.length === 0 };
};

/** Returns the sets of the latest log in `history` (newest first) that precedes the given log. */
export const findPreviousSets = (history, { logId, startedAt }) =>
  history.find(log => log.id !== logId && Date.parse(log.startedAt) <= Date.parse(startedAt))
    ?.sets ?? [];
