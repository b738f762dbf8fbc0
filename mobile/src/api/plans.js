import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LibraryPlanOutput'][]>} */
export const fetchPlans = api => fetchAllPages(api, '/plans');

/**
 * @param {Schemas['PlanInput']} values
 * @returns {Promise<Schemas['LibraryPlanOutput']>}
 */
export const createPlan = (api, values) => api.post('/plans', values);

/** @returns {Promise<Schemas['LibraryPlanOutput']>} */
export const updatePlan = (api, planId, values) => api.put(`/plans/${planId}`, values);

export const deletePlan = (api, planId) => api.delete(`/plans/${planId}`);

/** @returns {Promise<Schemas['PlanAssignmentOutput'][]>} */
export const fetchPlanAssignments = (api, memberId) =>
  fetchAllPages(api, '/plan-assignments', { memberId });

/** @returns {Promise<Schemas['PlanAssignmentOutput']>} */
export const createPlanAssignment = (api, { planId, memberId }) =>
  api.post('/plan-assignments', { planId, memberId });

export const deletePlanAssignment = (api, assignmentId) =>
  api.delete(`/plan-assignments/${assignmentId}`);
