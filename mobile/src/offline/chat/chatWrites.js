import { emitMessage, emitMessageRead, uploadChatImage } from '../../api/chat';
import { isAccessDeniedError } from '../../api/errors';
import { cacheMessage, cacheReadReceipt, refetchChatQueries } from './chatQueries';

export const MESSAGE_WRITE = 'message';
export const MESSAGE_READ_WRITE = 'messageRead';

const uploadQueuedImage = async (
  { threadId, clientId },
  { adapters, api, queuedImages, socket },
) => {
  // Without a socket the message cannot follow, and every retry would upload the image again.
  socket.requireConnection();
  const file = await adapters.files.createUploadPart(await queuedImages.findUri(clientId));
  return (await uploadChatImage(api, threadId, file)).imagePath;
};

export const sendMessageWrite = async (payload, session) => {
  const { threadId, clientId, text, hasImage } = payload;
  const { queryClient, socket } = session;
  try {
    const imagePath = hasImage ? await uploadQueuedImage(payload, session) : null;
    cacheMessage(queryClient, await emitMessage(socket, { threadId, clientId, text, imagePath }));
  } catch (error) {
    if (isAccessDeniedError(error)) {
      refetchChatQueries(queryClient);
    }
    throw error;
  }
};

export const sendMessageReadWrite = async ({ upTo, ...receipt }, { queryClient, socket }) => {
  try {
    await emitMessageRead(socket, { threadId: receipt.threadId, upTo });
    cacheReadReceipt(queryClient, receipt);
  } catch (error) {
    // An earlier coach has no read state, so the entry must not remain as a failed write.
    if (!isAccessDeniedError(error)) {
      throw error;
    }
  }
};
