/** @typedef {import('./schema').components['schemas']} Schemas */

export const requestPasswordReset = (api, email) => api.post('/auth/password-reset', { email });

/**
 * @param {Schemas['SetPasswordInput']} body
 * @returns {Promise<Schemas['LoginOutput']>}
 */
export const redeemPasswordCode = (api, body) => api.post('/auth/set-password', body);
