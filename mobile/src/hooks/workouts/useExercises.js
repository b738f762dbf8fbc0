import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import { buildExercisesQuery } from '../../offline/workouts/workoutQueries';

const indexById = exercises => new Map(exercises.map(exercise => [exercise.id, exercise]));

/** The club's catalogue, archived exercises included. */
export const useExercises = () => useQuery(buildExercisesQuery(useSession()));

export const useExercisesById = () =>
  useQuery({ ...buildExercisesQuery(useSession()), select: indexById });
