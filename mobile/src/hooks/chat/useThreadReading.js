import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import moment from 'moment';
import { useEffect, useSyncExternalStore } from 'react';

import { useSession } from '../../context/SessionContext';
import { buildThreadUrl } from '../../domain/chat/threads';
import { MESSAGE_READ_WRITE } from '../../offline/chat/chatWrites';

const subscribeToAppFocus = listener => focusManager.subscribe(listener);

const useIsScreenVisible = () => {
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  return useIsFocused() && isAppFocused;
};

/** While the screen is in the foreground, marks `messages` as read and suppresses their notifications. */
export const useThreadReading = (thread, messages = []) => {
  const { notificationManager, userId, writeQueue } = useSession();
  const isVisible = useIsScreenVisible();
  const threadId = thread.id;
  const suppressedUrl = isVisible && thread.isOpen ? buildThreadUrl(thread) : null;
  const { id: upTo, sequence: upToSequence } = messages.find(message => message.id) ?? {};
  const hasUnreadMessages =
    thread.unreadCount > 0 ||
    messages.some(({ senderId, readAt }) => senderId !== userId && !readAt);

  useEffect(
    () => (suppressedUrl ? notificationManager.suppressNotifications(suppressedUrl) : undefined),
    [suppressedUrl, notificationManager],
  );

  useEffect(() => {
    if (isVisible && hasUnreadMessages && upTo) {
      writeQueue.enqueueWrite({
        type: MESSAGE_READ_WRITE,
        recordId: `${MESSAGE_READ_WRITE}/${threadId}`,
        payload: { threadId, upTo, upToSequence, readerId: userId, readAt: moment().toISOString() },
      });
    }
  }, [isVisible, hasUnreadMessages, threadId, upTo, upToSequence, userId, writeQueue]);
};
