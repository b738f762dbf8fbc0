import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ExerciseOutput'][]>} */
export const fetchExercises = api => fetchAllPages(api, '/exercises');

/**
 * @param {Schemas['ExerciseInput']} values
 * @returns {Promise<Schemas['ExerciseOutput']>}
 */
export const createExercise = (api, values) => api.post('/exercises', values);

/**
 * @param {Schemas['ExerciseEditInput']} values
 * @returns {Promise<Schemas['ExerciseOutput']>}
 */
export const updateExercise = (api, exerciseId, values) =>
  api.put(`/exercises/${exerciseId}`, values);
