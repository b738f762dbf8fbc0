import { fetchClients } from '../../api/clients';
import { isAccessDeniedError } from '../../api/errors';
import { getMemberIdFromKey } from '../queryKeys';

export const CLIENTS_KEY = ['clients'];

const evictFormerClients = ({ queryClient, imageCache }, clients) => {
  const clientIds = new Set(clients.map(client => client.id));
  const predicate = ({ queryKey, state }) => {
    const memberId = getMemberIdFromKey(queryKey);
    return memberId !== null && !clientIds.has(memberId) && state.data !== undefined;
  };
  if (queryClient.getQueriesData({ predicate }).length > 0) {
    // Image files are not indexed by member, so all of them are evicted.
    imageCache.evictImages();
  }
  queryClient.removeQueries({ predicate, type: 'inactive' });
  // A query that is on screen loses its data and refetches, which shows the access error.
  queryClient.resetQueries({ predicate });
};

/** Each response also evicts the cached data of the members that it does not list. */
export const buildClientListQuery = session => ({
  queryKey: CLIENTS_KEY,
  queryFn: async () => {
    const clients = await fetchClients(session.api);
    evictFormerClients(session, clients);
    return clients;
  },
});

/** On a 403, evicts the images and that member's row in the cached list. Returns the unsubscribe function. */
export const subscribeToAccessLoss = ({ queryClient, imageCache }) =>
  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'error' && isAccessDeniedError(action.error)) {
      imageCache.evictImages();
      const memberId = getMemberIdFromKey(query.queryKey);
      queryClient.setQueryData(CLIENTS_KEY, clients =>
        clients?.filter(client => client.id !== memberId),
      );
    }
  });
