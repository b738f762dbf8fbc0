import { useQuery } from '@tanstack/react-query';

import { createGoal, deleteGoal, fetchGoals, updateGoal, updateGoalStatus } from '../../api/goals';
import { useSession } from '../../context/SessionContext';
import { sortGoalsByStatus } from '../../domain/progress/goals';
import { buildProgressKey, updateProgressCache } from '../../offline/progress/progressQueries';

const buildGoalsKey = memberId => buildProgressKey(memberId, 'goals');

export const useGoals = memberId => {
  const { api } = useSession();
  return useQuery({
    queryKey: buildGoalsKey(memberId),
    queryFn: () => fetchGoals(api, memberId),
    select: sortGoalsByStatus,
  });
};

export const useGoalWrites = () => {
  const session = useSession();
  const { api, userId } = session;

  const updateList = updateGoals =>
    updateProgressCache(session, buildGoalsKey(userId), updateGoals);
  const replaceGoal = savedGoal =>
    updateList(goals => goals.map(goal => (goal.id === savedGoal.id ? savedGoal : goal)));

  return {
    addGoal: async input => {
      const savedGoal = await createGoal(api, input);
      await updateList(goals => [savedGoal, ...goals.filter(goal => goal.id !== savedGoal.id)]);
    },
    editGoal: async (id, input) => replaceGoal(await updateGoal(api, id, input)),
    setGoalStatus: async (id, status) => replaceGoal(await updateGoalStatus(api, id, status)),
    removeGoal: async id => {
      await deleteGoal(api, id);
      await updateList(goals => goals.filter(goal => goal.id !== id));
    },
  };
};
