import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['GoalOutput'][]>} */
export const fetchGoals = (api, memberId) => fetchAllPages(api, '/goals', { memberId });

/**
 * @param {Schemas['GoalInput']} goal
 * @returns {Promise<Schemas['GoalOutput']>}
 */
export const createGoal = (api, goal) => api.post('/goals', goal);

/** @returns {Promise<Schemas['GoalOutput']>} */
export const updateGoal = (api, id, goal) => api.put(`/goals/${id}`, goal);

/** @returns {Promise<Schemas['GoalOutput']>} */
export const updateGoalStatus = (api, id, status) => api.patch(`/goals/${id}`, { status });

export const deleteGoal = (api, id) => api.delete(`/goals/${id}`);
