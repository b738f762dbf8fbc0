import { uploadImage } from './images';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ProfileInput']} changes
 * @returns {Promise<Schemas['ProfileOutput']>}
 */
export const updateProfile = (api, changes) => api.patch('/me', changes);

/** @returns {Promise<Schemas['ProfileOutput']>} */
export const uploadAvatar = (api, file) =>
  uploadImage(api, { method: 'put', url: '/me/avatar', file });

/** @returns {Promise<Schemas['ProfileOutput']>} */
export const deleteAvatar = api => api.delete('/me/avatar');
