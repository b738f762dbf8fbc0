import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ScheduledWorkoutOutput'][]>} */
export const fetchSchedule = (api, { memberId, from, to }) =>
  fetchAllPages(api, '/schedule', { memberId, from, to });

/** @returns {Promise<Schemas['ScheduledWorkoutOutput']>} */
export const fetchScheduledWorkout = (api, workoutId) => api.get(`/schedule/${workoutId}`);

/**
 * @param {Schemas['ScheduledWorkoutInput'][]} workouts
 * @returns {Promise<Schemas['ScheduledWorkoutOutput'][]>}
 */
export const createScheduledWorkouts = (api, workouts) =>
  api.post('/schedule/batches', { workouts });

/**
 * @param {Schemas['ScheduleChangesInput']} changes
 * @returns {Promise<Schemas['ScheduledWorkoutOutput']>}
 */
export const updateScheduledWorkout = (api, workoutId, changes) =>
  api.patch(`/schedule/${workoutId}`, changes);
