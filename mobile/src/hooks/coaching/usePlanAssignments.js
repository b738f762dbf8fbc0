import { useQuery } from '@tanstack/react-query';

import { createPlanAssignment, deletePlanAssignment, fetchPlanAssignments } from '../../api/plans';
import { useSession } from '../../context/SessionContext';
import { mergeIntoListQuery } from '../../offline/cacheUpdates';
import { CLIENTS_KEY } from '../../offline/coaching/clientQueries';
import { buildAssignmentsKey, PLANS_KEY } from '../../offline/coaching/planQueries';

export const usePlanAssignments = memberId => {
  const { api } = useSession();
  return useQuery({
    queryKey: buildAssignmentsKey(memberId),
    queryFn: () => fetchPlanAssignments(api, memberId),
  });
};

export const useAssignmentWrites = memberId => {
  const { api, queryClient } = useSession();

  const applyAssignment = async assignment => {
    await mergeIntoListQuery(queryClient, buildAssignmentsKey(memberId), assignment);
    queryClient.invalidateQueries({ queryKey: PLANS_KEY });
    queryClient.invalidateQueries({ queryKey: CLIENTS_KEY });
  };

  return {
    assignPlan: async planId =>
      applyAssignment(await createPlanAssignment(api, { planId, memberId })),
    unassignPlan: async assignmentId => {
      await deletePlanAssignment(api, assignmentId);
      await applyAssignment({ id: assignmentId, isDeleted: true });
    },
  };
};
