import moment from 'moment';

import { fetchFoodEntries, fetchNutritionTargets, fetchRecentFoods } from '../../api/nutrition';
import { buildMemberKey } from '../queryKeys';

const RETENTION_DAYS = 14;

export const buildFoodKey = (memberId, ...parts) => buildMemberKey(memberId, 'foods', ...parts);

/** Bounds the cache, which would otherwise gain one query a day. */
const evictDistantDays = (queryClient, memberId) =>
  queryClient.removeQueries({
    queryKey: buildFoodKey(memberId, 'day'),
    type: 'inactive',
    predicate: ({ queryKey }) => Math.abs(moment().diff(queryKey.at(-1), 'days')) > RETENTION_DAYS,
  });

/** The data is `{entries, isComplete}`. An incomplete day holds only entries that this phone sent. */
export const buildFoodDayQuery = ({ api, queryClient }, memberId, date) => ({
  queryKey: buildFoodKey(memberId, 'day', date),
  queryFn: async () => {
    const entries = await fetchFoodEntries(api, { memberId, date });
    evictDistantDays(queryClient, memberId);
    return { entries, isComplete: true };
  },
});

export const buildRecentFoodsQuery = ({ api, userId }) => ({
  queryKey: buildFoodKey(userId, 'recent'),
  queryFn: () => fetchRecentFoods(api),
});

export const buildNutritionTargetsQuery = ({ api }, memberId) => ({
  queryKey: buildMemberKey(memberId, 'nutritionTargets'),
  queryFn: () => fetchNutritionTargets(api, memberId),
});
