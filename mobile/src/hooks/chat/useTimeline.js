import { useMemo } from 'react';

import { fetchMessagePage } from '../../api/chat';
import { useSession } from '../../context/SessionContext';
import { buildTimeline } from '../../domain/chat/messages';
import { buildHistoryKey } from '../../offline/chat/chatQueries';
import { combineQueries } from '../combineQueries';
import { usePagedQuery } from '../usePagedQuery';
import { useQueuedMessages } from './useQueuedMessages';

/** The stored messages of `thread`. The query is disabled while `thread` is undefined. */
export const useMessageHistory = thread => {
  const { api } = useSession();
  return usePagedQuery({
    queryKey: buildHistoryKey(thread?.memberId, thread?.id),
    fetchPage: cursor => fetchMessagePage(api, thread.id, cursor),
    enabled: thread !== undefined,
    // Caching an event marks the query as fresh, although earlier events may have been missed.
    refetchOnMount: 'always',
  });
};

/** `timelineQuery` merges queued messages over `historyQuery`, even if that has not loaded. */
export const useTimeline = thread => {
  const historyQuery = useMessageHistory(thread);
  const queuedMessages = useQueuedMessages();
  const storedMessages = historyQuery.data;
  const messages = useMemo(() => {
    const timeline = buildTimeline(thread, storedMessages ?? [], queuedMessages);
    const isKnown = storedMessages || timeline.length > 0 || !thread.lastMessage;
    return isKnown ? timeline : undefined;
  }, [thread, storedMessages, queuedMessages]);
  return { historyQuery, timelineQuery: combineQueries([historyQuery], messages) };
};
