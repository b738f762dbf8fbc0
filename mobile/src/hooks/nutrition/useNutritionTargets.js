import { useQuery } from '@tanstack/react-query';

import { postNutritionTarget } from '../../api/nutrition';
import { useSession } from '../../context/SessionContext';
import { buildNutritionTargetsQuery } from '../../offline/nutrition/nutritionQueries';

export const useNutritionTargets = memberId =>
  useQuery(buildNutritionTargetsQuery(useSession(), memberId));

export const useSaveNutritionTarget = memberId => {
  const session = useSession();
  return async values => {
    await postNutritionTarget(session.api, { ...values, memberId });
    const { queryKey } = buildNutritionTargetsQuery(session, memberId);
    await session.queryClient.invalidateQueries({ queryKey });
  };
};
