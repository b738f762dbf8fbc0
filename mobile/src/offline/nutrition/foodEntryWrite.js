import { deleteFoodEntry, putFoodEntry } from '../../api/nutrition';
import { mergeRecords } from '../../domain/recordMerge';
import { refetchAfterWrite } from '../cacheUpdates';
import { sendRecordWrite } from '../queuedRecords';
import { buildFoodKey } from './nutritionQueries';

export const FOOD_ENTRY_WRITE = 'foodEntry';

const UNFETCHED_DAY = { entries: [], isComplete: false };

const applyEntryToCache = ({ queryClient, userId }, entry) => {
  // An edit can change the date, so the entry first leaves every cached day.
  queryClient.setQueriesData(
    { queryKey: buildFoodKey(userId, 'day') },
    day => day && { ...day, entries: day.entries.filter(({ id }) => id !== entry.id) },
  );
  queryClient.setQueryData(buildFoodKey(userId, 'day', entry.date), (day = UNFETCHED_DAY) => ({
    ...day,
    entries: mergeRecords(day.entries, [entry]),
  }));
  queryClient.setQueryData(buildFoodKey(userId, 'recent'), (foods = []) =>
    mergeRecords(foods, [entry]),
  );
};

/** Updates the cache while the write is still queued, so the totals stay correct if the refetch fails. */
export const sendFoodEntryWrite = async (entry, session) => {
  const { api, queryClient, userId } = session;
  const storedEntry = await sendRecordWrite(api, entry, {
    putRecord: putFoodEntry,
    deleteRecord: deleteFoodEntry,
  });
  await refetchAfterWrite(queryClient, [buildFoodKey(userId)], () =>
    applyEntryToCache(session, storedEntry),
  );
};
