import { fetchClients } from '../../api/clients';
import { isAccessDeniedError } from '../../api/errors';
import { getMemberIdFromKey } from '../queryKeys';

export const CLIENTS_KEY = ['clients'];

const evictFormerClients = (queryClient, clients) => {
  const clientIds = new Set(clients.map(client => client.id));
  const predicate = ({ queryKey, state }) => {
    const memberId = getMemberIdFromKey(queryKey);
    return memberId !== null && !clientIds.has(memberId) && state.data !== undefined;
  };
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A query that is on screen loses its data and refetches, which shows the access error.
  queryClient.resetQueries({ predicate });
};

/** Each response also evicts the cached data of the members that it does not list. */
export const buildClientListQuery = ({ api, queryClient }) => ({
  queryKey: CLIENTS_KEY,
  queryFn: async () => {
    const clients = await fetchClients(api);
    evictFormerClients(queryClient, clients);
    return clients;
  },
});

/** Removes a member from the cached list when a query for their data gets a 403. Returns the unsubscribe function. */
export const subscribeToAccessLoss = queryClient =>
  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'error' && isAccessDeniedError(action.error)) {
      const memberId = getMemberIdFromKey(query.queryKey);
      queryClient.setQueryData(CLIENTS_KEY, clients =>
        clients?.filter(client => client.id !== memberId),
      );
    }
  });
