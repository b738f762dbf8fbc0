import { getExerciseSets } from './logs';
import { findBestSet } from './scoring';

/** A series has one point per log of an exercise, oldest first, as `GET /exercise-series` returns it. */

const buildSeriesPoint = (log, sets) => {
  const { id: setId, weightKg, reps, seconds, meters } = findBestSet(sets);
  const weightsByReps = {};
  for (const set of sets.filter(candidate => candidate.reps)) {
    weightsByReps[set.reps] = Math.max(weightsByReps[set.reps] ?? 0, set.weightKg);
  }
  return {
    logId: log.id,
    startedAt: log.startedAt,
    setId,
    weightKg,
    reps,
    seconds,
    meters,
    weightsByReps,
  };
};

const comparePoints = (left, right) =>
  Date.parse(left.startedAt) - Date.parse(right.startedAt) || (left.logId < right.logId ? -1 : 1);

/** Applies saved and deleted logs to a series. Returns `points` itself when none of them affects it. */
export const mergeSeriesPoints = (points, changedLogs, exerciseId) => {
  const changedLogIds = new Set(changedLogs.map(log => log.id));
  const keptPoints = points.filter(point => !changedLogIds.has(point.logId));
  const addedPoints = changedLogs.flatMap(log => {
    const sets = getExerciseSets(log, exerciseId);
    return log.isDeleted || sets.length === 0 ? [] : [buildSeriesPoint(log, sets)];
  });
  const isUnchanged = keptPoints.length === points.length && addedPoints.length === 0;
  return isUnchanged ? points : [...keptPoints, ...addedPoints].sort(comparePoints);
};
