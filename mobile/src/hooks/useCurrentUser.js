import { useQuery } from '@tanstack/react-query';

import { fetchCurrentUser } from '../api/auth';
import { useSession } from '../context/SessionContext';
import { CURRENT_USER_KEY } from '../offline/queryKeys';

/** The signed-in user's query. A session always has the user in its cache, so `data` is defined. */
export const useCurrentUserQuery = options => {
  const { api } = useSession();
  return useQuery({ queryKey: CURRENT_USER_KEY, queryFn: () => fetchCurrentUser(api), ...options });
};

export const useCurrentUser = () => useCurrentUserQuery().data;
