import { QueryObserver } from '@tanstack/react-query';

import { mergeIntoListQuery } from '../../../src/offline/cacheUpdates';
import { buildScheduleKey } from '../../../src/offline/coaching/scheduleQueries';
import { buildProgressKey } from '../../../src/offline/progress/progressQueries';
import { createQueryClient } from '../../../src/offline/queryClient';
import { sendWorkoutLogWrite } from '../../../src/offline/workouts/workoutLogWrite';
import { registerCleanup } from '../../support/cleanups';

const LOG = { id: 'log', sets: [] };
const OUTDATED_ITEMS = [{ id: 'a', status: 'before the write' }];
const CURRENT_ITEMS = [{ id: 'a', status: 'after the write' }];

const saveLog = queryClient =>
  sendWorkoutLogWrite(LOG, { api: { put: async () => LOG }, queryClient, userId: 'member' });

const saveListItem = (queryClient, queryKey) =>
  mergeIntoListQuery(queryClient, queryKey, ...CURRENT_ITEMS);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a first fetch that began before a write', () => {
  it.each([
    ['the schedule after a log', buildScheduleKey('member'), saveLog],
    ['the goals after a log', buildProgressKey('member', 'goals'), saveLog],
    ['a list after one of its items', ['plans'], saveListItem],
  ])('is replaced for %s', async (_title, queryKey, sendWrite) => {
    const queryClient = createQueryClient();
    let resolveFirstFetch;
    const queryFn = jest
      .fn(async () => CURRENT_ITEMS)
      .mockReturnValueOnce(new Promise(resolve => (resolveFirstFetch = resolve)));
    registerCleanup(new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {}));

    await sendWrite(queryClient, queryKey);
    resolveFirstFetch(OUTDATED_ITEMS);
    await jest.advanceTimersByTimeAsync(0);

    expect(queryClient.getQueryData(queryKey)).toEqual(CURRENT_ITEMS);
  });
});
