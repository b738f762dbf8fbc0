export const MAX_ESTIMATE_REPS = 12;

const GRAMS_PER_KG = 1000;
const EPLEY_DIVISOR = 30;
const LIGHT_WEIGHT_LIMIT_KG = 20;
const LIGHT_STEP_GRAMS = 1000;
const STANDARD_STEP_GRAMS = 2500;

/**
 * Returns the number that ranks sets of one exercise, or null for a set with no estimated 1RM.
 * A weighted set's score is an integer, because floating point turns exact ties into false records.
 */
export const computeSetScore = ({ weightKg, reps, seconds, meters }) => {
  if (!reps) {
    return meters ?? seconds;
  }
  return weightKg > 0 && reps <= MAX_ESTIMATE_REPS
    ? Math.round(weightKg * GRAMS_PER_KG) * (EPLEY_DIVISOR + reps)
    : null;
};

/** Returns the estimated 1RM in kilograms, the seconds or the meters; null when the set has no score. */
export const computeSetValue = set => {
  const score = computeSetScore(set);
  return set.reps && score !== null ? score / (GRAMS_PER_KG * EPLEY_DIVISOR) : score;
};

const compareSets = (left, right) =>
  (computeSetScore(left) ?? 0) - (computeSetScore(right) ?? 0) ||
  (computeSetScore(left) === null ? left.reps - right.reps || left.weightKg - right.weightKg : 0);

/** Returns the earliest set with the highest score or, if none has a score, with the most reps. */
export const findBestSet = sets =>
  sets.reduce((best, set) => (compareSets(set, best) > 0 ? set : best));

/** Returns the lightest loadable set of `reps` whose estimate strictly exceeds that of `bestSet`. */
export const findSetToBeat = (bestSet, reps) => {
  const stepGrams =
    bestSet.weightKg < LIGHT_WEIGHT_LIMIT_KG ? LIGHT_STEP_GRAMS : STANDARD_STEP_GRAMS;
  const stepCount = Math.floor(computeSetScore(bestSet) / ((EPLEY_DIVISOR + reps) * stepGrams)) + 1;
  return { weightKg: (stepCount * stepGrams) / GRAMS_PER_KG, reps };
};
