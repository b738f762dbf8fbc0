import { METRICS_BY_UNIT } from './exerciseProgress';
import { computeSetScore, computeSetValue, findBestSet } from './scoring';

const IMPLAUSIBLE_ESTIMATE_RATIO = 1.5;

/**
 * Compares an exercise's best set among `sets` with `personalBest` (null if there is none). Returns
 * `{exercise, metric, set, value, previousValue}` when it is strictly greater, otherwise null.
 */
export const detectPersonalBest = (exercise, sets, personalBest) => {
  const set = sets.length > 0 ? findBestSet(sets) : null;
  const score = set && computeSetScore(set);
  if (score === null || (personalBest && score <= personalBest.score)) {
    return null;
  }
  return {
    exercise,
    metric: METRICS_BY_UNIT[exercise.unit],
    set,
    value: computeSetValue(set),
    previousValue: personalBest?.value ?? null,
  };
};

/** Whether a detected personal best is so far above the previous one that it may be a typing error. */
export const isImplausibleGain = ({ metric, value, previousValue }) =>
  metric === 'est1rm' &&
  previousValue !== null &&
  value > previousValue * IMPLAUSIBLE_ESTIMATE_RATIO;
