import { getExerciseIds } from './logs';
import { computeSetScore, computeSetValue, MAX_ESTIMATE_REPS } from './scoring';

/**
 * @typedef {object} Result One log's best result in an exercise.
 * @property {string} logId
 * @property {Date} date
 * @property {object} set The source set, with its `setId`.
 * @property {number} score
 * @property {number} value
 * @property {boolean} isRecord Whether it was a personal best at its time.
 * @property {Result | null} previousBest The best earlier result.
 *
 * @typedef {object} ExerciseProgress
 * @property {object} exercise
 * @property {'est1rm' | 'maxTime' | 'maxDistance' | 'maxReps'} metric
 * @property {object[]} points The series.
 * @property {Result[]} results The chart's points.
 * @property {Result[]} improvements The results that exceeded everything earlier.
 * @property {Result} best
 * @property {Result | null} personalBest Null for `maxReps`, which is only displayed.
 */

export const METRICS_BY_UNIT = { kg_reps: 'est1rm', time_s: 'maxTime', distance_m: 'maxDistance' };

/** @returns {ExerciseProgress} The progress that a non-empty series shows. */
export const computeExerciseProgress = (exercise, points) => {
  const scoredPoints = points.filter(point => computeSetScore(point) !== null);
  const hasScores = scoredPoints.length > 0;
  const improvements = [];

  const results = (hasScores ? scoredPoints : points).map(point => {
    const score = hasScores ? computeSetScore(point) : point.reps;
    const previousBest = improvements.at(-1) ?? null;
    const isImprovement = previousBest === null || score > previousBest.score;
    const result = {
      logId: point.logId,
      date: new Date(point.startedAt),
      set: point,
      score,
      value: hasScores ? computeSetValue(point) : point.reps,
      isRecord: hasScores && isImprovement,
      previousBest,
    };
    if (isImprovement) {
      improvements.push(result);
    }
    return result;
  });

  const best = improvements.at(-1);
  return {
    exercise,
    metric: hasScores ? METRICS_BY_UNIT[exercise.unit] : 'maxReps',
    points,
    results,
    improvements,
    best,
    personalBest: hasScores ? best : null,
  };
};

/** Returns the personal best that the log `logId` set in this exercise, if any. */
export const findLogRecord = (progress, logId) =>
  progress?.improvements.find(result => result.isRecord && result.logId === logId);

/** Returns `{exercise, metric, result}` for each personal best that `log` set. */
export const listLogRecords = (log, progressById) =>
  getExerciseIds(log).flatMap(exerciseId => {
    const progress = progressById.get(exerciseId);
    const result = findLogRecord(progress, log.id);
    return result ? [{ exercise: progress.exercise, metric: progress.metric, result }] : [];
  });

/** Returns the heaviest `{reps, weightKg, logId, startedAt}` of each rep count performed, by ascending reps. */
const computeHeaviestSets = points => {
  const setsByReps = new Map();
  for (const { weightsByReps, logId, startedAt } of points) {
    for (const [repsKey, weightKg] of Object.entries(weightsByReps)) {
      if (weightKg > (setsByReps.get(repsKey)?.weightKg ?? -1)) {
        setsByReps.set(repsKey, { reps: Number(repsKey), weightKg, logId, startedAt });
      }
    }
  }
  return [...setsByReps.values()].sort((left, right) => left.reps - right.reps);
};

/** Returns the heaviest set for each of 1–12 reps (`set` is undefined if never done) and the set with most reps. */
export const computeRepRecords = points => {
  const heaviestSets = computeHeaviestSets(points);
  return {
    mostRepsSet: heaviestSets.at(-1),
    rows: Array.from({ length: MAX_ESTIMATE_REPS }, (_, index) => ({
      reps: index + 1,
      set: heaviestSets.find(set => set.reps === index + 1),
    })),
  };
};
