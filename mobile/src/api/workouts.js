import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WorkoutLogPage']>} */
export const fetchLogPage = (api, { memberId, cursor }) =>
  api.get('/logs', { params: { memberId, cursor } });

/** @returns {Promise<Schemas['WorkoutLogOutput']>} */
export const fetchLog = (api, logId) => api.get(`/logs/${logId}`);

/**
 * @param {Schemas['WorkoutLogInput'] & {id: string}} log
 * @returns {Promise<Schemas['SavedWorkoutLogOutput']>}
 */
export const putLog = (
  api,
  { id, title, note, scheduledWorkoutId, startedAt, endedAt, updatedAt, sets },
) =>
  api.put(`/logs/${id}`, {
    title,
    note,
    scheduledWorkoutId,
    startedAt,
    endedAt,
    updatedAt,
    sets: sets.map(({ est1rm, ...setInput }) => setInput),
  });

export const deleteLog = (api, { id, updatedAt }) =>
  api.delete(`/logs/${id}`, { params: { updatedAt } });

/** @returns {Promise<Schemas['SeriesRevisionOutput'][]>} */
export const fetchSeriesRevisions = (api, memberId) =>
  fetchAllPages(api, '/exercise-series', { memberId });

/** @returns {Promise<Schemas['SeriesOutput']>} */
export const fetchSeries = (api, { memberId, exerciseId }) =>
  api.get(`/exercise-series/${exerciseId}`, { params: { memberId } });

/** @returns {Promise<Schemas['HistoryEntryPage']>} */
export const fetchExerciseHistoryPage = (api, { memberId, exerciseId, cursor }) =>
  api.get(`/exercises/${exerciseId}/history`, { params: { memberId, cursor } });
