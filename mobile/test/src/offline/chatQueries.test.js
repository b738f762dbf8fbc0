import { waitFor } from '@testing-library/react-native';

import {
  buildHistoryKey,
  cacheMessage,
  evictUnlistedHistories,
  THREAD_LIST_KEY,
} from '../../../src/offline/chat/chatQueries';
import { flattenPages } from '../../../src/offline/pagedQueries';
import { createQueryClient } from '../../../src/offline/queryClient';

const HISTORY_KEY = buildHistoryKey('member', 'thread');

const buildMessage = sequence => ({
  id: `id-${sequence}`,
  threadId: 'thread',
  senderId: 'coach',
  sequence,
});
const INITIAL_HISTORY = {
  pages: [{ items: [buildMessage(1)], nextCursor: null }],
  pageParams: [null],
};

let queryClient;
const getSequences = () =>
  flattenPages(queryClient.getQueryData(HISTORY_KEY)).map(({ sequence }) => sequence);

beforeEach(() => {
  queryClient = createQueryClient();
  queryClient.setQueryData(HISTORY_KEY, INITIAL_HISTORY);
  queryClient.setQueryData(THREAD_LIST_KEY, [
    { id: 'thread', peer: { id: 'coach' }, lastMessage: buildMessage(1), unreadCount: 0 },
  ]);
});

it('stores and counts a repeated message once', () => {
  cacheMessage(queryClient, buildMessage(2));
  cacheMessage(queryClient, buildMessage(2));

  expect(getSequences()).toEqual([2, 1]);
  expect(queryClient.getQueryData(THREAD_LIST_KEY)).toMatchObject([{ unreadCount: 1 }]);
});

it.each([
  [2, false],
  [3, true],
])('invalidates the history only after a gap: sequence %i gives %s', (sequence, expected) => {
  cacheMessage(queryClient, buildMessage(sequence));

  expect(queryClient.getQueryState(HISTORY_KEY).isInvalidated).toBe(expected);
});

it('keeps a message that arrives during a fetch whose response lacks it', async () => {
  const pendingFetch = queryClient.fetchQuery({
    queryKey: HISTORY_KEY,
    queryFn: async () => INITIAL_HISTORY,
    staleTime: 0,
  });

  cacheMessage(queryClient, buildMessage(2));
  await pendingFetch;

  await waitFor(() => expect(getSequences()).toEqual([2, 1]));
});

it('removes the messages of a thread that is no longer listed', () => {
  evictUnlistedHistories(queryClient, []);

  expect(queryClient.getQueryData(HISTORY_KEY)).toBeUndefined();
});
