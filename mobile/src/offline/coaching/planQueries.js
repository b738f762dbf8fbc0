import { buildMemberKey } from '../queryKeys';
import { EXERCISES_KEY } from '../workouts/workoutQueries';

export const PLANS_KEY = ['plans'];

const ASSIGNMENTS_PART = 'planAssignments';

export const buildAssignmentsKey = memberId => buildMemberKey(memberId, ASSIGNMENTS_PART);

/** Invalidates the assignments of every member, because each embeds its plan. */
export const invalidateAssignments = queryClient =>
  queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey.includes(ASSIGNMENTS_PART),
  });

/**
 * A plan can be newer than the cached catalogue, in which a log's exercises are looked up. Adds
 * those of `exercises` that it lacks, and leaves the catalogue stale.
 */
export const addMissingExercises = (queryClient, exercises) => {
  const catalogue = queryClient.getQueryData(EXERCISES_KEY) ?? [];
  const missing = exercises.filter(({ id }) => !catalogue.some(exercise => exercise.id === id));
  if (missing.length > 0) {
    queryClient.setQueryData(EXERCISES_KEY, [...catalogue, ...missing], { updatedAt: 0 });
  }
};
