/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LoginOutput']>} */
export const requestSignIn = (api, { email, password }) =>
  api.post('/auth/login', { email, password });

/** @returns {Promise<Schemas['TokenPairOutput']>} */
export const requestTokenRefresh = (api, refreshToken) =>
  api.post('/auth/refresh', { refreshToken });

export const revokeRefreshToken = (api, refreshToken) => api.post('/auth/logout', { refreshToken });

/** @returns {Promise<Schemas['ProfileOutput']>} */
export const fetchCurrentUser = api => api.get('/me');
