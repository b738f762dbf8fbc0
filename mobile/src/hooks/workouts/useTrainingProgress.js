import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../../context/SessionContext';
import { computeExerciseProgress } from '../../domain/workouts/exerciseProgress';
import { getExerciseIds } from '../../domain/workouts/logs';
import { mergeSeriesPoints } from '../../domain/workouts/series';
import {
  buildLoggedExerciseIdsQuery,
  buildSeriesQuery,
} from '../../offline/workouts/workoutQueries';
import { combineQueries } from '../combineQueries';
import { useExercisesById } from './useExercises';
import { useQueuedLogs } from './useQueuedLogs';

// Shares each series' progress between screens, so that a change recomputes only its own exercises.
const progressCache = new WeakMap();

const getCachedProgress = (exercise, points) => {
  if (progressCache.get(points)?.exercise !== exercise) {
    progressCache.set(points, computeExerciseProgress(exercise, points));
  }
  return progressCache.get(points);
};

const buildProgressMap = ({ exercisesById, loggedIds, pointLists, queuedLogs }) => {
  const progressById = new Map();
  for (const exerciseId of new Set([...loggedIds, ...queuedLogs.flatMap(getExerciseIds)])) {
    const cachedPoints = pointLists[loggedIds.indexOf(exerciseId)] ?? [];
    const points = mergeSeriesPoints(cachedPoints, queuedLogs, exerciseId);
    const exercise = exercisesById.get(exerciseId);
    if (exercise && points.length > 0) {
      progressById.set(exerciseId, getCachedProgress(exercise, points));
    }
  }
  return progressById;
};

const selectPointLists = results => results.map(result => result.data?.points);

/** A query whose `data` maps each logged exercise's id to its `ExerciseProgress`, queued logs included. */
export const useTrainingProgress = memberId => {
  const session = useSession();
  const loggedIdsQuery = useQuery(buildLoggedExerciseIdsQuery(session, memberId));
  const exercisesQuery = useExercisesById();
  const queuedLogs = useQueuedLogs();
  const loggedIds = loggedIdsQuery.data;
  const exercisesById = exercisesQuery.data;

  // `loggedIdsQuery` downloads the series; these observers only read them.
  const pointLists = useQueries({
    queries: (loggedIds ?? []).map(exerciseId => ({
      ...buildSeriesQuery(session, memberId, exerciseId),
      enabled: false,
    })),
    combine: selectPointLists,
  });

  const progressById = useMemo(
    () =>
      loggedIds &&
      exercisesById &&
      buildProgressMap({ exercisesById, loggedIds, pointLists, queuedLogs }),
    [exercisesById, loggedIds, pointLists, queuedLogs],
  );
  return combineQueries([loggedIdsQuery, exercisesQuery], progressById);
};
