import { useQuery } from '@tanstack/react-query';

import { fetchAccount, fetchAccountPage, fetchActiveCoaches } from '../../api/accounts';
import { useSession } from '../../context/SessionContext';
import { UNCACHED_OPTIONS } from '../../offline/queryPersistence';
import { usePagedQuery } from '../usePagedQuery';

export const ACCOUNTS_KEY = ['accounts'];

export const buildAccountQuery = (api, userId) => ({
  queryKey: [...ACCOUNTS_KEY, 'detail', userId],
  queryFn: () => fetchAccount(api, userId),
  ...UNCACHED_OPTIONS,
});

/** Keeps the previous rows on screen during a search. A previous empty result would read as "no matches". */
const keepPreviousRows = data => (data?.pages[0].items.length > 0 ? data : undefined);

export const useAccountSearch = (search, filter) => {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: [...ACCOUNTS_KEY, 'list', filter, search],
    fetchPage: cursor => fetchAccountPage(api, { search, filter, cursor }),
    ...(search !== '' && { ...UNCACHED_OPTIONS, placeholderData: keepPreviousRows }),
  });
};

export const useAccount = userId => useQuery(buildAccountQuery(useSession().api, userId));

export const useActiveCoaches = () => {
  const { api } = useSession();
  return useQuery({
    queryKey: [...ACCOUNTS_KEY, 'coaches'],
    queryFn: () => fetchActiveCoaches(api),
  });
};
