import { mergeRecords } from '../domain/recordMerge';

/** Puts a saved or deleted `record` into a cached array, so that it shows even if the refetch that follows fails. */
export const mergeIntoListQuery = (queryClient, queryKey, record) => {
  queryClient.setQueryData(queryKey, records => records && mergeRecords(records, [record]));
  queryClient.invalidateQueries({ queryKey });
};
