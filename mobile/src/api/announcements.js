/** @typedef {import('./schema').components['schemas']} Schemas */

// The id can come from a deep link, so it must not add path segments.
const buildPath = announcementId => `/announcements/${encodeURIComponent(announcementId)}`;

/** @returns {Promise<Schemas['AnnouncementPage']>} */
export const fetchAnnouncementPage = (api, cursor) =>
  api.get('/announcements', { params: { cursor } });

/** @returns {Promise<Schemas['AnnouncementOutput']>} */
export const fetchAnnouncement = (api, announcementId) => api.get(buildPath(announcementId));

export const markAnnouncementRead = (api, announcementId) =>
  api.post(`${buildPath(announcementId)}/read`);

/** @returns {Promise<Schemas['StaffAnnouncementPage']>} */
export const fetchStaffAnnouncementPage = (api, cursor) =>
  api.get('/staff/announcements', { params: { cursor } });

/**
 * @param {Schemas['AnnouncementInput']} body
 * @returns {Promise<Schemas['StaffAnnouncementOutput']>}
 */
export const createAnnouncement = (api, body) => api.post('/announcements', body);

/**
 * @param {Schemas['AnnouncementInput']} body
 * @returns {Promise<Schemas['StaffAnnouncementOutput']>}
 */
export const updateAnnouncement = (api, announcementId, body) =>
  api.put(buildPath(announcementId), body);

export const deleteAnnouncement = (api, announcementId) => api.delete(buildPath(announcementId));
