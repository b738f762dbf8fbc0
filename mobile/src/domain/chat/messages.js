import fieldLimits from '../../api/fieldLimits.json';

export const MAX_MESSAGE_LENGTH = fieldLimits.MessageInput.text.maxLength;

/** Counts the code points of the trimmed text, as the server does. */
export const getMessageLength = text => [...text.trim()].length;

/** Identifies a message both while it is queued and once it is stored. */
export const getMessageKey = ({ senderId, clientId }) => `${senderId}/${clientId}`;

/**
 * Returns the messages of `thread`, newest first, each with a `status`. A rejected message of the
 * member's earlier thread is included, because the current thread has replaced that one on screen.
 */
export const buildTimeline = (thread, storedMessages, queuedMessages) => {
  const storedKeys = new Set(storedMessages.map(getMessageKey));
  const isInTimeline = ({ threadId, memberId, status }) =>
    threadId === thread.id ||
    (thread.isOpen && status === 'failed' && memberId === thread.memberId);
  return [
    ...queuedMessages
      .filter(message => isInTimeline(message) && !storedKeys.has(getMessageKey(message)))
      .reverse(),
    ...storedMessages
      .map(message => ({ ...message, status: message.readAt ? 'read' : 'delivered' }))
      .sort((first, second) => second.sequence - first.sequence),
  ];
};

export const applyReceiptToMessage = (message, { readerId, upToSequence, readAt }) =>
  !message.readAt && message.senderId !== readerId && message.sequence <= upToSequence
    ? { ...message, readAt }
    : message;

/** Returns the message's `ImageReference`, or null if it has no image. */
export const getMessageImage = ({ imagePath, hasImage, clientId }, size) => {
  if (imagePath) {
    return { url: imagePath, size };
  }
  return hasImage ? { queuedRecordId: clientId } : null;
};
