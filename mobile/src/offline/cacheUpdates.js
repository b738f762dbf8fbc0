import { mergeRecords } from '../domain/recordMerge';

/**
 * Refetches the queries under `queryKeys` after a write. `updateCache` first stores the write's
 * result, so that it shows even if the refetch fails. Resolves without waiting for the refetch.
 */
export const refetchAfterWrite = async (queryClient, queryKeys, updateCache) => {
  // Invalidation alone would reuse a first fetch in progress, whose response may predate the write.
  await Promise.all(queryKeys.map(queryKey => queryClient.cancelQueries({ queryKey })));
  updateCache?.();
  queryKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
};

/** Puts saved or deleted `changedRecords` into a cached array, then refetches it. */
export const mergeIntoListQuery = (queryClient, queryKey, ...changedRecords) =>
  refetchAfterWrite(queryClient, [queryKey], () =>
    queryClient.setQueryData(queryKey, records => records && mergeRecords(records, changedRecords)),
  );
