import { useEffect } from 'react';

import { getExerciseIds } from '../../domain/workouts/logs';
import { combineQueries } from '../combineQueries';
import { useExercisesById } from './useExercises';
import { useTrainingProgress } from './useTrainingProgress';
import { useWorkoutLog } from './useWorkoutLogs';

/** A query whose `data` is `{log, exercisesById, progressById}`. */
export const useWorkoutReport = (memberId, logId) => {
  const logQuery = useWorkoutLog(memberId, logId);
  const exercisesQuery = useExercisesById();
  const progressById = useTrainingProgress(memberId).data ?? new Map();
  const log = logQuery.data;
  const { data: exercisesById, refetch: refetchExercises } = exercisesQuery;
  const isLoaded = Boolean(log && exercisesById);
  const hasUnknownExercise =
    isLoaded && getExerciseIds(log).some(exerciseId => !exercisesById.has(exerciseId));

  // A log from another phone can contain an exercise that is newer than the cached catalogue.
  useEffect(() => {
    if (hasUnknownExercise) {
      refetchExercises();
    }
  }, [hasUnknownExercise, refetchExercises]);

  const report = isLoaded && !hasUnknownExercise ? { log, exercisesById, progressById } : undefined;
  return combineQueries([logQuery, exercisesQuery], report);
};
