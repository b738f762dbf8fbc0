import { applyReceiptToMessage } from '../../domain/chat/messages';
import { addMessageToThread, getLastSequence, markThreadRead } from '../../domain/chat/threads';
import { flattenPages, mergeIntoPages } from '../pagedQueries';
import { buildMemberKey } from '../queryKeys';

const HISTORY_SCOPE = 'messageHistory';

export const THREAD_LIST_KEY = ['threads'];

export const buildHistoryKey = (memberId, threadId) =>
  buildMemberKey(memberId, HISTORY_SCOPE, threadId);

const buildHistoryFilter = matchesThreadId => ({
  predicate: ({ queryKey }) =>
    queryKey.at(-2) === HISTORY_SCOPE && matchesThreadId(queryKey.at(-1)),
});

/**
 * Runs the idempotent `update` now, and again after a fetch in progress, whose response may predate
 * the event and would overwrite it.
 */
const updateAroundFetch = (queryClient, filter, update) => {
  const runUpdate = () =>
    queryClient
      .getQueriesData(filter)
      .filter(([, data]) => data)
      .forEach(([queryKey, data]) => update(queryKey, data));
  if (queryClient.isFetching(filter)) {
    queryClient.refetchQueries(filter, { cancelRefetch: false }).then(runUpdate);
  }
  runUpdate();
};

const replaceThread = (threads, threadId, transformThread) =>
  threads.map(thread => (thread.id === threadId ? transformThread(thread) : thread));

/** Adds a stored message to the cache. A gap in `sequence` means a missed event and causes a refetch. */
export const cacheMessage = (queryClient, message) => {
  const saveData = (queryKey, data, cachedSequence) => {
    queryClient.setQueryData(queryKey, data);
    if (message.sequence > cachedSequence + 1) {
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  };

  updateAroundFetch(queryClient, { queryKey: THREAD_LIST_KEY }, (queryKey, threads) => {
    const thread = threads.find(({ id }) => id === message.threadId);
    if (thread) {
      const data = replaceThread(threads, thread.id, () => addMessageToThread(thread, message));
      saveData(queryKey, data, getLastSequence(thread));
    } else {
      queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  });

  const historyFilter = buildHistoryFilter(id => id === message.threadId);
  updateAroundFetch(queryClient, historyFilter, (queryKey, data) => {
    const sequences = flattenPages(data).map(({ sequence }) => sequence);
    if (!sequences.includes(message.sequence)) {
      saveData(queryKey, mergeIntoPages(data, message), Math.max(0, ...sequences));
    }
  });
};

export const cacheReadReceipt = (queryClient, receipt) => {
  const { threadId, readerId, upToSequence } = receipt;
  const applyToThread = thread =>
    readerId === thread.peer.id ? thread : markThreadRead(thread, upToSequence);
  const applyToPage = page => ({
    ...page,
    items: page.items.map(message => applyReceiptToMessage(message, receipt)),
  });

  updateAroundFetch(queryClient, { queryKey: THREAD_LIST_KEY }, (queryKey, threads) =>
    queryClient.setQueryData(queryKey, replaceThread(threads, threadId, applyToThread)),
  );
  const historyFilter = buildHistoryFilter(id => id === threadId);
  updateAroundFetch(queryClient, historyFilter, (queryKey, data) =>
    queryClient.setQueryData(queryKey, { ...data, pages: data.pages.map(applyToPage) }),
  );
};

/** Cancels first, because invalidation alone would reuse a first fetch that began too early. */
export const refetchChatQueries = queryClient =>
  Promise.all(
    [{ queryKey: THREAD_LIST_KEY }, buildHistoryFilter(() => true)].map(async filter => {
      await queryClient.cancelQueries(filter);
      await queryClient.invalidateQueries(filter);
    }),
  );

/** Removes the cached messages of every thread that is not among `threads`. */
export const evictUnlistedHistories = (queryClient, threads) =>
  queryClient.removeQueries({
    ...buildHistoryFilter(threadId => !threads.some(({ id }) => id === threadId)),
    // An observed history is evicted by the 403 of its own refetch.
    type: 'inactive',
  });
