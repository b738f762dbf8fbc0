import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import { listRecentFoods } from '../../domain/nutrition/entries';
import { mergeRecords } from '../../domain/recordMerge';
import { buildRecentFoodsQuery } from '../../offline/nutrition/nutritionQueries';
import { useQueuedFoodEntries } from './useQueuedFoodEntries';

export const useRecentFoodsQuery = () => useQuery(buildRecentFoodsQuery(useSession()));

/** The signed-in member's suggestions for `meal`, queued entries included. */
export const useRecentFoods = meal =>
  listRecentFoods(mergeRecords(useRecentFoodsQuery().data ?? [], useQueuedFoodEntries()), meal);
