import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FoodEntryOutput'][]>} */
export const fetchFoodEntries = (api, { memberId, date }) =>
  fetchAllPages(api, '/foods', { memberId, date });

/** @returns {Promise<Schemas['FoodEntryOutput'][]>} */
export const fetchRecentFoods = api => fetchAllPages(api, '/recent-foods');

/**
 * @param {Schemas['FoodEntryInput'] & {id: string, isKcalAutomatic: boolean}} entry
 * @returns {Promise<Schemas['FoodEntryOutput']>}
 */
export const putFoodEntry = (
  api,
  { id, date, meal, name, grams, kcal, isKcalAutomatic, proteinG, carbsG, fatG, updatedAt },
) =>
  api.put(`/foods/${id}`, {
    date,
    meal,
    name,
    grams,
    kcal: isKcalAutomatic ? null : kcal,
    proteinG,
    carbsG,
    fatG,
    updatedAt,
  });

export const deleteFoodEntry = (api, { id, updatedAt }) =>
  api.delete(`/foods/${id}`, { params: { updatedAt } });

/** @returns {Promise<Schemas['NutritionTargetOutput'][]>} Latest `validFrom` first. */
export const fetchNutritionTargets = (api, memberId) =>
  fetchAllPages(api, '/nutrition-targets', { memberId });

/**
 * @param {Schemas['NutritionTargetInput']} target
 * @returns {Promise<Schemas['NutritionTargetOutput']>}
 */
export const postNutritionTarget = (api, target) => api.post('/nutrition-targets', target);
