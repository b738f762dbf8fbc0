/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DeviceLinkListOutput']>} */
export const fetchDeviceLinks = api => api.get('/devices');

/** @returns {Promise<Schemas['DeviceConnectionOutput']>} */
export const connectDevice = (api, provider) => api.post(`/devices/${provider}/connect`);

export const completeDeviceConnection = (api, provider, completionCode) =>
  api.post(`/devices/${provider}/complete`, { completionCode });

/**
 * @param {Schemas['DeviceSyncInput']} [batch] For the health store only.
 * @returns {Promise<Schemas['DeviceSyncOutput']>}
 */
export const syncDevice = (api, provider, batch = {}) =>
  api.post(`/devices/${provider}/sync`, batch);

export const disconnectDevice = (api, provider) => api.delete(`/devices/${provider}`);
