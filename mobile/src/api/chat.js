import { uploadImage } from './images';
import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const MESSAGE_NEW_EVENT = 'message:new';
export const MESSAGE_READ_EVENT = 'message:read';
export const THREADS_CHANGED_EVENT = 'threads:changed';

/** @returns {Promise<Schemas['ThreadOutput'][]>} */
export const fetchThreads = (api, memberId) => fetchAllPages(api, '/threads', { memberId });

/** @returns {Promise<Schemas['MessagePage']>} */
export const fetchMessagePage = (api, threadId, cursor) =>
  api.get(`/threads/${threadId}/messages`, { params: { cursor } });

/** @returns {Promise<Schemas['ChatImageOutput']>} */
export const uploadChatImage = (api, threadId, file) =>
  uploadImage(api, { url: `/threads/${threadId}/images`, file });

/**
 * @param {Schemas['MessageInput']} payload
 * @returns {Promise<Schemas['MessageOutput']>}
 */
export const emitMessage = (socket, payload) => socket.emitEvent('message:send', payload);

/** @param {Schemas['MessageReadInput']} payload */
export const emitMessageRead = (socket, payload) => socket.emitEvent(MESSAGE_READ_EVENT, payload);
