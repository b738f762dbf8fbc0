import { v7 as createTimeOrderedUuid } from 'uuid';

/** Ids are time-ordered, so an edit never moves an entry within its meal. */
export const createEntryId = () => createTimeOrderedUuid();

/** Oldest first. */
export const sortEntries = entries =>
  [...entries].sort((first, second) => (first.date + first.id < second.date + second.id ? -1 : 1));

/** Returns the latest entry of each name, newest first, with those of `meal` before the others. */
export const listRecentFoods = (entries, meal) => {
  const entriesByName = new Map(
    sortEntries(entries).map(entry => [entry.name.toLowerCase(), entry]),
  );
  const foods = sortEntries([...entriesByName.values()]).reverse();
  return [...foods.filter(food => food.meal === meal), ...foods.filter(food => food.meal !== meal)];
};
