import { mergeRecords } from '../domain/recordMerge';

/** Puts saved or deleted `changedRecords` into a cached array, so that they show even if the refetch that follows fails. */
export const mergeIntoListQuery = (queryClient, queryKey, ...changedRecords) => {
  queryClient.setQueryData(queryKey, records => records && mergeRecords(records, changedRecords));
  queryClient.invalidateQueries({ queryKey });
};
