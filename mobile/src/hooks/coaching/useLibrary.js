import { useQuery } from '@tanstack/react-query';

import { createExercise, updateExercise } from '../../api/exercises';
import { createPlan, deletePlan, fetchPlans, updatePlan } from '../../api/plans';
import { useSession } from '../../context/SessionContext';
import { mergeIntoListQuery } from '../../offline/cacheUpdates';
import { invalidateAssignments, PLANS_KEY } from '../../offline/coaching/planQueries';
import { EXERCISES_KEY } from '../../offline/workouts/workoutQueries';
import { sortByName } from '../../utils/arrays';

export const useLibraryPlans = () => {
  const { api } = useSession();
  return useQuery({ queryKey: PLANS_KEY, queryFn: () => fetchPlans(api), select: sortByName });
};

/** Each save function creates a record when its id is undefined. */
export const useLibraryWrites = () => {
  const { api, queryClient } = useSession();

  const applyPlan = async plan => {
    await mergeIntoListQuery(queryClient, PLANS_KEY, plan);
    invalidateAssignments(queryClient);
  };

  return {
    savePlan: async (planId, values) =>
      applyPlan(await (planId ? updatePlan(api, planId, values) : createPlan(api, values))),
    removePlan: async planId => {
      await deletePlan(api, planId);
      await applyPlan({ id: planId, isDeleted: true });
    },
    saveExercise: async (exerciseId, values) => {
      const exercise = await (exerciseId
        ? updateExercise(api, exerciseId, values)
        : createExercise(api, values));
      await mergeIntoListQuery(queryClient, EXERCISES_KEY, exercise);
      // Plans embed their exercises.
      queryClient.invalidateQueries({ queryKey: PLANS_KEY });
      invalidateAssignments(queryClient);
    },
  };
};
