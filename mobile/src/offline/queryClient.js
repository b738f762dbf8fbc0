import { QueryCache, QueryClient } from '@tanstack/react-query';

import { isAccessDeniedError, isTransientError } from '../api/errors';
import { buildMemberKey, getMemberIdFromKey } from './queryKeys';

const STALE_TIME_MS = 30_000;
const RECOVERY_INTERVAL_MS = 15_000;

/** Removes a member's cached data. Queries that are on screen switch to `error` instead. */
const evictMemberData = (queryCache, memberId, error) => {
  for (const query of queryCache.findAll({ queryKey: buildMemberKey(memberId) })) {
    if (query.getObserversCount() > 0) {
      query.setState({ status: 'error', error, data: undefined });
    } else {
      queryCache.remove(query);
    }
  }
};

export const createQueryClient = () => {
  const queryCache = new QueryCache({
    onError: (error, query) => {
      const memberId = getMemberIdFromKey(query.queryKey);
      if (memberId && isAccessDeniedError(error)) {
        evictMemberData(queryCache, memberId, error);
      }
    },
  });

  // With networkMode 'always', an offline call fails at once instead of pausing, so the screen can say so.
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        refetchOnReconnect: true,
        refetchInterval: query => isTransientError(query.state.error) && RECOVERY_INTERVAL_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
};
