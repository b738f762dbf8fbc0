import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import { sortEntries } from '../../domain/nutrition/entries';
import { computeTotals } from '../../domain/nutrition/macros';
import { findTargetInForce } from '../../domain/nutrition/targets';
import { mergeRecords } from '../../domain/recordMerge';
import { buildFoodDayQuery } from '../../offline/nutrition/nutritionQueries';
import { combineQueries } from '../combineQueries';
import { useNutritionTargets } from './useNutritionTargets';
import { useQueuedFoodEntries } from './useQueuedFoodEntries';

const isRejectedDeletion = entry => entry.isDeleted && entry.syncStatus === 'failed';

/**
 * A query of `{entries, totals, target, isComplete}`, queued entries included. `target` is null when
 * none is in force and undefined when unknown. A member's own day that cannot be fetched still has
 * data, with `isComplete` false, so that food can be added to it.
 */
export const useNutritionDay = (memberId, date) => {
  const session = useSession();
  const dayQuery = useQuery(buildFoodDayQuery(session, memberId, date));
  const targetsQuery = useNutritionTargets(memberId);
  const queuedEntries = useQueuedFoodEntries().filter(entry => !isRejectedDeletion(entry));

  const entries = sortEntries(
    mergeRecords(dayQuery.data?.entries ?? [], queuedEntries).filter(entry => entry.date === date),
  );
  const day = {
    entries,
    totals: computeTotals(entries),
    target: targetsQuery.data && findTargetInForce(targetsQuery.data, date),
    isComplete: Boolean(dayQuery.data?.isComplete),
  };
  // `isFetched` is also true after a failure and, unlike `error`, stays true during a retry.
  const isDaySettled = day.isComplete || (memberId === session.userId && dayQuery.isFetched);
  const isPresentable = targetsQuery.data
    ? isDaySettled || entries.length > 0
    : targetsQuery.isFetched && entries.length > 0;

  return combineQueries([dayQuery, targetsQuery], isPresentable ? day : undefined);
};
