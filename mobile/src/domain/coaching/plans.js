import { formatCount, sumBy } from '../../utils/numbers';
import { formatSetToBeat } from '../workouts/formatting';

/** Returns the day that `{planId, dayIndex}` refers to, or undefined if it is not in an assigned plan. */
export const findPlanDay = (assignments, { planId, dayIndex }) =>
  assignments
    .find(assignment => assignment.planId === planId)
    ?.plan.days.find(day => day.dayIndex === dayIndex);

export const countPlannedSets = items => sumBy(items, item => item.sets);

/** "5 exercises · 15 sets" */
export const describePlanItems = items =>
  items.length > 0
    ? `${formatCount(items.length, 'exercise')} · ${formatCount(countPlannedSets(items), 'set')}`
    : 'Free workout';

export const describeLibraryPlan = ({ days, memberCount }) =>
  `${formatCount(days.length, 'day')} · ${memberCount > 0 ? formatCount(memberCount, 'member') : 'Not assigned'}`;

/** Names the set that beats the personal best of the first of `items` that has one. */
export const describeNextPersonalBest = (items, progressById) => {
  const item = items.find(({ exerciseId }) => progressById.get(exerciseId)?.personalBest);
  return (
    item &&
    `${item.exercise.name}: ${formatSetToBeat(progressById.get(item.exerciseId), item.reps)} beats your best`
  );
};
