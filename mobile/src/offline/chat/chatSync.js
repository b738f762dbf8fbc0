import { MESSAGE_NEW_EVENT, MESSAGE_READ_EVENT, THREADS_CHANGED_EVENT } from '../../api/chat';
import { cacheMessage, cacheReadReceipt, refetchChatQueries } from './chatQueries';
import { MESSAGE_WRITE } from './chatWrites';

/** Keeps a session's chat cache and queued images current until the returned function is called. */
export const startChatSync = ({ queryClient, queuedImages, socket, writeQueue }) => {
  const removeDequeuedImages = ({ entries }, { entries: previousEntries }) =>
    previousEntries
      .filter(({ type, payload }) => type === MESSAGE_WRITE && payload.hasImage)
      .filter(({ recordId }) => !entries.some(entry => entry.recordId === recordId))
      .forEach(({ recordId }) => queuedImages.removeImage(recordId));

  const unsubscribeCallbacks = [
    socket.subscribe('connect', () => refetchChatQueries(queryClient)),
    socket.subscribe(THREADS_CHANGED_EVENT, () => refetchChatQueries(queryClient)),
    socket.subscribe(MESSAGE_NEW_EVENT, message => cacheMessage(queryClient, message)),
    socket.subscribe(MESSAGE_READ_EVENT, receipt => cacheReadReceipt(queryClient, receipt)),
    writeQueue.store.subscribe(removeDequeuedImages),
  ];
  return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
};
