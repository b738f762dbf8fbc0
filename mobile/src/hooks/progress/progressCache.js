import { buildMemberKey } from '../../offline/queryKeys';

export const buildProgressKey = (memberId, ...parts) =>
  buildMemberKey(memberId, 'progress', ...parts);

/** Applies a write's result to a cached list, then refetches everything that the server derives from it. */
export const updateProgressCache = ({ queryClient, userId }, queryKey, updateData) => {
  queryClient.setQueryData(queryKey, data => data && updateData(data));
  queryClient.invalidateQueries({ queryKey: buildProgressKey(userId) });
};
