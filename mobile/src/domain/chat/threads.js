export const getLastSequence = thread => thread.lastMessage?.sequence ?? 0;

/** Applies a stored message to its thread's summary. Applying it again changes nothing. */
export const addMessageToThread = (thread, message) =>
  message.sequence > getLastSequence(thread)
    ? {
        ...thread,
        lastMessage: message,
        unreadCount: thread.unreadCount + (message.senderId === thread.peer.id ? 1 : 0),
      }
    : thread;

/** Only the messages after `upToSequence` can remain unread. */
export const markThreadRead = (thread, upToSequence) => ({
  ...thread,
  unreadCount: Math.min(thread.unreadCount, Math.max(getLastSequence(thread) - upToSequence, 0)),
});

const getActivityTime = ({ lastMessage }) => (lastMessage ? Date.parse(lastMessage.sentAt) : 0);

/** Applies queued reads and messages, and sorts by latest activity, then by name. */
export const buildThreadList = (threads, queuedReads, queuedMessages) =>
  threads
    .map(thread => {
      const isInThread = ({ threadId }) => threadId === thread.id;
      return {
        ...markThreadRead(thread, queuedReads.find(isInThread)?.upToSequence ?? 0),
        lastMessage: queuedMessages.filter(isInThread).at(-1) ?? thread.lastMessage,
      };
    })
    .sort(
      (first, second) =>
        getActivityTime(second) - getActivityTime(first) ||
        first.peer.name.localeCompare(second.peer.name),
    );

/** The link that the signed-in user's notifications for `thread` open. */
export const buildThreadUrl = ({ memberId, peer }) =>
  peer.id === memberId ? `topset://clients/${memberId}/chat` : 'topset://chat';
