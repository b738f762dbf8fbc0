import moment from 'moment';

const RECENT_DAY_COUNT = 10;

export const isRecentResult = ({ date }) => moment().diff(date, 'days') < RECENT_DAY_COUNT;

/** Returns every `ExerciseProgress`, the one with the newest best first. */
export const sortByLatestBest = progressById =>
  [...progressById.values()].sort((left, right) => right.best.date - left.best.date);

/** Returns the ids of the logged exercises, the most recently performed first. */
export const listRecentExerciseIds = (progressById = new Map()) =>
  [...progressById.values()]
    .sort((left, right) => right.results.at(-1).date - left.results.at(-1).date)
    .map(progress => progress.exercise.id);
