import { fetchExercises } from '../../api/exercises';
import {
  fetchExerciseHistoryPage,
  fetchLogPage,
  fetchSeries,
  fetchSeriesRevisions,
} from '../../api/workouts';
import { buildPagedQueryOptions } from '../pagedQueries';
import { buildMemberKey } from '../queryKeys';

export const EXERCISES_KEY = ['exercises'];

export const buildWorkoutKey = (memberId, ...parts) =>
  buildMemberKey(memberId, 'workouts', ...parts);

export const buildExercisesQuery = ({ api }) => ({
  queryKey: EXERCISES_KEY,
  queryFn: () => fetchExercises(api),
});

export const buildLogListQuery = ({ api }, memberId) => ({
  queryKey: buildWorkoutKey(memberId, 'logs'),
  fetchPage: cursor => fetchLogPage(api, { memberId, cursor }),
});

/** Items are logs that hold only this exercise's sets. */
export const buildExerciseHistoryQuery = ({ api }, memberId, exerciseId) => ({
  queryKey: buildWorkoutKey(memberId, 'exercise', exerciseId, 'history'),
  fetchPage: async cursor => {
    const page = await fetchExerciseHistoryPage(api, { memberId, exerciseId, cursor });
    return { ...page, items: page.items.map(({ logId, ...log }) => ({ id: logId, ...log })) };
  },
});

export const buildSeriesQuery = ({ api }, memberId, exerciseId) => ({
  queryKey: buildWorkoutKey(memberId, 'exercise', exerciseId, 'series'),
  queryFn: () => fetchSeries(api, { memberId, exerciseId }),
});

const downloadExerciseData = async (session, memberId, exerciseId) => {
  const { queryClient, userId } = session;
  if (memberId === userId) {
    const historyOptions = buildPagedQueryOptions(
      buildExerciseHistoryQuery(session, memberId, exerciseId),
    );
    await queryClient.fetchInfiniteQuery({ ...historyOptions, staleTime: 0 });
  }
  // The series is stored last, because its revision marks the exercise as current.
  await queryClient.fetchQuery({
    ...buildSeriesQuery(session, memberId, exerciseId),
    staleTime: 0,
  });
};

const ensureCatalogueContains = async (session, exerciseIds) => {
  const exercises = await session.queryClient.ensureQueryData(buildExercisesQuery(session));
  const knownIds = new Set(exercises.map(exercise => exercise.id));
  if (!exerciseIds.every(exerciseId => knownIds.has(exerciseId))) {
    await session.queryClient.fetchQuery({ ...buildExercisesQuery(session), staleTime: 0 });
  }
};

/**
 * Resolves to the ids of the exercises that the member has logged, after downloading the series and
 * latest sets of each one that changed. Once it has data, all of them are available offline.
 */
export const buildLoggedExerciseIdsQuery = (session, memberId) => ({
  queryKey: buildWorkoutKey(memberId, 'loggedExerciseIds'),
  queryFn: async ({ queryKey, signal }) => {
    const { api, queryClient } = session;
    const revisions = await fetchSeriesRevisions(api, memberId);
    const exerciseIds = revisions.map(({ exerciseId }) => exerciseId);
    // A write cancels this query; its revisions then predate that write.
    if (signal.aborted) {
      return exerciseIds;
    }

    const isOutdated = ({ exerciseId, revision }) =>
      queryClient.getQueryData(buildSeriesQuery(session, memberId, exerciseId).queryKey)
        ?.revision !== revision;
    await Promise.all([
      ensureCatalogueContains(session, exerciseIds),
      ...revisions
        .filter(isOutdated)
        .map(({ exerciseId }) => downloadExerciseData(session, memberId, exerciseId)),
    ]);

    for (const exerciseId of queryClient.getQueryData(queryKey) ?? []) {
      if (!signal.aborted && !exerciseIds.includes(exerciseId)) {
        queryClient.removeQueries({ queryKey: buildWorkoutKey(memberId, 'exercise', exerciseId) });
      }
    }
    return exerciseIds;
  },
});
