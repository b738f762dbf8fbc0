import { deleteLog, putLog } from '../../api/workouts';
import { getExerciseIds, restrictLogToExercise } from '../../domain/workouts/logs';
import { mergeSeriesPoints } from '../../domain/workouts/series';
import { refetchAfterWrite } from '../cacheUpdates';
import { applyLogToSchedule, buildScheduleKey } from '../coaching/scheduleQueries';
import { EMPTY_PAGES, mergeIntoPages } from '../pagedQueries';
import { buildProgressKey } from '../progress/progressQueries';
import { sendRecordWrite } from '../queuedRecords';
import {
  buildExerciseHistoryQuery,
  buildLoggedExerciseIdsQuery,
  buildLogListQuery,
  buildSeriesQuery,
  buildWorkoutKey,
} from './workoutQueries';

export const WORKOUT_LOG_WRITE = 'workoutLog';

const EMPTY_SERIES = { revision: null, points: [] };

const applyLogToCache = (session, log) => {
  const { queryClient, userId } = session;
  const updateQuery = ({ queryKey }, updateData) => queryClient.setQueryData(queryKey, updateData);

  updateQuery(buildLogListQuery(session, userId), data => data && mergeIntoPages(data, log));
  const exerciseIds = updateQuery(
    buildLoggedExerciseIdsQuery(session, userId),
    ids => ids && [...new Set([...ids, ...getExerciseIds(log)])],
  );
  for (const exerciseId of exerciseIds ?? []) {
    const seriesQuery = buildSeriesQuery(session, userId, exerciseId);
    const series = queryClient.getQueryData(seriesQuery.queryKey) ?? EMPTY_SERIES;
    const points = mergeSeriesPoints(series.points, [log], exerciseId);
    if (points !== series.points) {
      // Without a revision, the next synchronization downloads the server's version.
      updateQuery(seriesQuery, { revision: null, points });
      updateQuery(buildExerciseHistoryQuery(session, userId, exerciseId), (data = EMPTY_PAGES) =>
        mergeIntoPages(data, restrictLogToExercise(log, exerciseId)),
      );
    }
  }
};

/** The cache takes the result before the entry leaves the queue, so the log stays visible if the refetch fails. */
export const sendWorkoutLogWrite = async (log, session) => {
  const { api, queryClient, userId } = session;
  const storedLog = await sendRecordWrite(api, log, { putRecord: putLog, deleteRecord: deleteLog });
  const affectedKeys = [
    buildWorkoutKey(userId),
    buildScheduleKey(userId),
    buildProgressKey(userId),
  ];
  await refetchAfterWrite(queryClient, affectedKeys, () => {
    applyLogToCache(session, storedLog);
    applyLogToSchedule(session, storedLog);
  });
};
