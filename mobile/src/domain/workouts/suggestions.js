import { formatMetricValue, formatSet, formatShortGain } from './formatting';
import { computeSetValue, findSetToBeat } from './scoring';

const SUGGESTED_REP_COUNTS = [3, 5, 8];

const SUGGESTED_GAINS = { maxTime: [1, 10, 30], maxDistance: [10, 100, 500], maxReps: [1, 2, 5] };

/** Returns the `{title, caption}` of three results that beat the best of an `ExerciseProgress`. */
export const listSuggestions = ({ metric, best }) => {
  if (metric !== 'est1rm') {
    return SUGGESTED_GAINS[metric].map(gain => ({
      title: formatMetricValue(metric, best.value + gain),
      caption: formatShortGain(metric, gain),
    }));
  }
  return SUGGESTED_REP_COUNTS.map(reps => {
    const set = findSetToBeat(best.set, reps);
    return {
      title: formatSet(set, { isCompact: true }),
      caption: formatMetricValue(metric, computeSetValue(set)),
    };
  });
};
