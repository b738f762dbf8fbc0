import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ExerciseOutput'][]>} */
export const fetchExercises = api => fetchAllPages(api, '/exercises');
