/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MeasurementPage']>} */
export const fetchMeasurementPage = (api, { memberId, metric, cursor }) =>
  api.get('/measurements', { params: { memberId, metric, cursor } });

/** @returns {Promise<Schemas['MeasurementSeriesOutput']>} */
export const fetchMeasurementSeries = (api, { memberId, metric }) =>
  api.get(`/measurement-series/${metric}`, { params: { memberId } });

/**
 * @param {Schemas['MeasurementInput']} measurement
 * @returns {Promise<Schemas['MeasurementOutput']>}
 */
export const createMeasurement = (api, measurement) => api.post('/measurements', measurement);

/** @returns {Promise<Schemas['MeasurementOutput']>} */
export const updateMeasurement = (api, id, { value, takenAt }) =>
  api.patch(`/measurements/${id}`, { value, takenAt });

export const deleteMeasurement = (api, id) => api.delete(`/measurements/${id}`);
