import { ApiError } from '../../../src/api/errors';
import { createQueryClient } from '../../../src/offline/queryClient';
import { buildMemberKey } from '../../../src/offline/queryKeys';
import { persistQueries, restoreQueries } from '../../../src/offline/queryPersistence';
import { createUserStorage } from '../../../src/offline/userStorage';
import { createFakeStorage } from '../../fakes/createFakeStorage';

let userStorage;
let queryClient;

beforeEach(() => {
  userStorage = createUserStorage(createFakeStorage(), 'user');
  queryClient = createQueryClient();
  persistQueries(queryClient, userStorage);
});

const readAfterRestart = async queryKey => {
  // Writes are serial, so this one settles after the cache's.
  await userStorage.removeValue('unused');
  const restartedClient = createQueryClient();
  await restoreQueries(restartedClient, userStorage);
  return restartedClient.getQueryData(queryKey);
};

describe('the persisted query cache', () => {
  it('stores only the first page of a paged query', async () => {
    queryClient.setQueryData(['paged'], {
      pages: ['first', 'second'],
      pageParams: [null, 'cursor'],
    });

    expect(await readAfterRestart(['paged'])).toEqual({ pages: ['first'], pageParams: [null] });
  });

  it('skips a query that opts out', async () => {
    await queryClient.fetchQuery({
      queryKey: ['search'],
      queryFn: () => 'result',
      meta: { isPersisted: false },
    });

    expect(await readAfterRestart(['search'])).toBeUndefined();
  });

  it("drops one member's data after a 403 and keeps another's", async () => {
    queryClient.setQueryData(buildMemberKey('former', 'logs'), 'private');
    queryClient.setQueryData(buildMemberKey('current', 'logs'), 'allowed');

    await queryClient.prefetchQuery({
      queryKey: buildMemberKey('former', 'goals'),
      queryFn: () => Promise.reject(new ApiError({ status: 403, code: 'access_denied' })),
    });

    expect(await readAfterRestart(buildMemberKey('former', 'logs'))).toBeUndefined();
    expect(await readAfterRestart(buildMemberKey('current', 'logs'))).toBe('allowed');
  });
});
