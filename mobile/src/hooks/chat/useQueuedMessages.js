import moment from 'moment';
import { useMemo } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useStore } from 'zustand';

import { useSession } from '../../context/SessionContext';
import { MESSAGE_WRITE } from '../../offline/chat/chatWrites';
import { useQueuedWrites } from '../useQueuedWrites';

/** The messages that await acknowledgement, oldest first. `status` is `queued` or `failed`. */
export const useQueuedMessages = () => {
  const entries = useQueuedWrites(MESSAGE_WRITE);
  return useMemo(
    () =>
      entries.map(({ payload, failureCode }) => ({
        ...payload,
        failureCode,
        status: failureCode ? 'failed' : 'queued',
      })),
    [entries],
  );
};

/** Returns the status of `message`, which is `sent` while a queued message is in flight. */
export const useMessageStatus = ({ clientId, status }) =>
  useStore(useSession().writeQueue.store, ({ sendingIds }) =>
    status === 'queued' && sendingIds.includes(clientId) ? 'sent' : status,
  );

export const useMessageWrites = () => {
  const { queuedImages, userId, writeQueue } = useSession();
  return {
    enqueueMessage: async (thread, { text, imageUri }) => {
      const clientId = generateUuid();
      if (imageUri) {
        await queuedImages.saveImage(clientId, imageUri);
      }
      await writeQueue.enqueueWrite({
        type: MESSAGE_WRITE,
        recordId: clientId,
        orderKey: thread.id,
        payload: {
          clientId,
          threadId: thread.id,
          memberId: thread.memberId,
          senderId: userId,
          text: text.trim() || null,
          hasImage: Boolean(imageUri),
          sentAt: moment().toISOString(),
        },
      });
    },
    discardMessage: message => writeQueue.discardWrite(message.clientId),
  };
};
