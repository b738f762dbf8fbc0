import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ClientOutput'][]>} */
export const fetchClients = api => fetchAllPages(api, '/clients');

/** @returns {Promise<Schemas['ClientOutput']>} */
export const fetchClient = (api, memberId) => api.get(`/clients/${memberId}`);
