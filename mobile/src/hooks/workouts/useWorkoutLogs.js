import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchLog } from '../../api/workouts';
import { useSession } from '../../context/SessionContext';
import { mergeLogs, restrictLogToExercise } from '../../domain/workouts/logs';
import { UNCACHED_OPTIONS } from '../../offline/queryPersistence';
import {
  buildExerciseHistoryQuery,
  buildLogListQuery,
  buildWorkoutKey,
} from '../../offline/workouts/workoutQueries';
import { combineQueries } from '../combineQueries';
import { usePagedQuery } from '../usePagedQuery';
import { useQueuedLogs } from './useQueuedLogs';

const useMergedLogQuery = (queryOptions, queuedLogs) => {
  const query = usePagedQuery(queryOptions);
  const data = useMemo(() => {
    const logs = mergeLogs(query.data ?? [], queuedLogs);
    return query.data || logs.length > 0 ? logs : undefined;
  }, [query.data, queuedLogs]);
  return { ...query, data };
};

/** The member's logs, newest first, queued ones included. */
export const useWorkoutLogs = memberId =>
  useMergedLogQuery(buildLogListQuery(useSession(), memberId), useQueuedLogs());

/** Like `useWorkoutLogs`, with only the logs and sets of one exercise. */
export const useExerciseHistory = (memberId, exerciseId) => {
  const queuedLogs = useQueuedLogs();
  const queuedExerciseLogs = useMemo(
    () => queuedLogs.map(log => restrictLogToExercise(log, exerciseId)),
    [queuedLogs, exerciseId],
  );
  return useMergedLogQuery(
    buildExerciseHistoryQuery(useSession(), memberId, exerciseId),
    queuedExerciseLogs,
  );
};

/** One log: from the loaded list if it is there, which works offline, otherwise from the server. */
export const useWorkoutLog = (memberId, logId) => {
  const { api } = useSession();
  const listedLog = useWorkoutLogs(memberId).data?.find(log => log.id === logId);
  const logQuery = useQuery({
    queryKey: buildWorkoutKey(memberId, 'log', logId),
    queryFn: () => fetchLog(api, logId),
    // `initialData` keeps a log on screen after it leaves the list, as a deleted or backdated one does.
    initialData: listedLog,
    enabled: !listedLog,
    ...UNCACHED_OPTIONS,
  });
  return combineQueries([logQuery], listedLog ?? logQuery.data);
};
