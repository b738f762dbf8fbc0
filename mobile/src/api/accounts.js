import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AccountPage']>} */
export const fetchAccountPage = (api, { search, filter, cursor }) =>
  api.get('/users', { params: { search, filter, cursor } });

/** @returns {Promise<Schemas['AccountSummaryOutput'][]>} */
export const fetchActiveCoaches = api => fetchAllPages(api, '/users', { filter: 'active_coaches' });

/** @returns {Promise<Schemas['AccountOutput']>} */
export const fetchAccount = (api, userId) => api.get(`/users/${userId}`);

/**
 * @param {Schemas['AccountInput']} account
 * @returns {Promise<Schemas['CreatedAccountOutput']>}
 */
export const inviteUser = (api, account) => api.post('/users', account);

export const resendInvitation = (api, userId) => api.post(`/users/${userId}/invitation`);

export const correctEmail = (api, userId, email) => api.put(`/users/${userId}/email`, { email });

/** @param {Schemas['MembershipInput']} membership */
export const updateMembership = (api, userId, membership) =>
  api.put(`/users/${userId}/membership`, membership);

export const assignCoach = (api, userId, coachId) => api.put(`/users/${userId}/coach`, { coachId });

export const rotatePassCode = (api, userId) => api.post(`/users/${userId}/pass-code`);

export const deactivateAccount = (api, userId) => api.post(`/users/${userId}/deactivate`);

export const reactivateAccount = (api, userId) => api.post(`/users/${userId}/reactivate`);

/** @returns {Promise<Schemas['PassVerificationOutput']>} */
export const verifyPass = (api, passCode) => api.post('/passes/verify', { passCode });
