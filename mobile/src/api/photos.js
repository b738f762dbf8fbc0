import { uploadImage } from './images';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PhotoPage']>} */
export const fetchPhotoPage = (api, { memberId, cursor }) =>
  api.get('/photos', { params: { memberId, cursor } });

/** @returns {Promise<Schemas['PhotoOutput']>} */
export const uploadPhoto = (api, file, { pose, takenAt }) =>
  uploadImage(api, { url: '/photos', file, fields: { pose, takenAt } });

/** @returns {Promise<Schemas['PhotoOutput']>} */
export const updatePhoto = (api, id, { pose, takenAt }) =>
  api.patch(`/photos/${id}`, { pose, takenAt });

export const deletePhoto = (api, id) => api.delete(`/photos/${id}`);
