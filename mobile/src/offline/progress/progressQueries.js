import { buildMemberKey } from '../../offline/queryKeys';
import { refetchAfterWrite } from '../cacheUpdates';

export const buildProgressKey = (memberId, ...parts) =>
  buildMemberKey(memberId, 'progress', ...parts);

/** Applies a write's result to a cached list, then refetches everything that the server derives from it. */
export const updateProgressCache = ({ queryClient, userId }, queryKey, updateData) =>
  refetchAfterWrite(queryClient, [buildProgressKey(userId)], () =>
    queryClient.setQueryData(queryKey, data => data && updateData(data)),
  );
