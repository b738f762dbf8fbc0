import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ScheduledWorkoutOutput'][]>} */
export const fetchSchedule = (api, { memberId, from, to }) =>
  fetchAllPages(api, '/schedule', { memberId, from, to });

/** @returns {Promise<Schemas['ScheduledWorkoutOutput']>} */
export const fetchScheduledWorkout = (api, workoutId) => api.get(`/schedule/${workoutId}`);

/**
 * @param {Schemas['ScheduledWorkoutInput']} values
 * @returns {Promise<Schemas['ScheduledWorkoutOutput']>}
 */
export const createScheduledWorkout = (api, values) => api.post('/schedule', values);

/**
 * @param {Schemas['ScheduleChangesInput']} changes
 * @returns {Promise<Schemas['ScheduledWorkoutOutput']>}
 */
export const updateScheduledWorkout = (api, workoutId, changes) =>
  api.patch(`/schedule/${workoutId}`, changes);
