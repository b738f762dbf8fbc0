import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchThreads } from '../../api/chat';
import { useSession } from '../../context/SessionContext';
import { buildThreadList } from '../../domain/chat/threads';
import { evictUnlistedHistories, THREAD_LIST_KEY } from '../../offline/chat/chatQueries';
import { MESSAGE_READ_WRITE } from '../../offline/chat/chatWrites';
import { buildMemberKey } from '../../offline/queryKeys';
import { UNCACHED_OPTIONS } from '../../offline/queryPersistence';
import { sumBy } from '../../utils/numbers';
import { combineQueries } from '../combineQueries';
import { useAccessError } from '../useAccessError';
import { useQueuedWrites } from '../useQueuedWrites';
import { useQueuedMessages } from './useQueuedMessages';

/** The signed-in user's threads, latest activity first. */
export const useThreads = () => {
  const { api, queryClient } = useSession();
  const readEntries = useQueuedWrites(MESSAGE_READ_WRITE);
  const queuedMessages = useQueuedMessages();
  const query = useQuery({
    queryKey: THREAD_LIST_KEY,
    queryFn: async () => {
      const threads = await fetchThreads(api);
      evictUnlistedHistories(queryClient, threads);
      return threads;
    },
  });
  const threadList = useMemo(() => {
    const queuedReads = readEntries.map(entry => entry.payload);
    return query.data && buildThreadList(query.data, queuedReads, queuedMessages);
  }, [query.data, readEntries, queuedMessages]);
  return combineQueries([query], threadList);
};

export const useUnreadMessageCount = () =>
  sumBy(useThreads().data ?? [], thread => thread.unreadCount);

/** A coach's thread with one client. Its own request tells a new client from an unassigned member. */
export const useClientThread = memberId => {
  const { api } = useSession();
  const listedThread = useThreads().data?.find(thread => thread.memberId === memberId);
  const query = useQuery({
    queryKey: buildMemberKey(memberId, 'threads'),
    queryFn: () => fetchThreads(api, memberId),
    ...UNCACHED_OPTIONS,
  });
  // The thread list can still hold a thread whose member was just reassigned.
  const thread = useAccessError(query) ? undefined : (listedThread ?? query.data?.[0]);
  return combineQueries([query], thread);
};
