import { useStore } from 'zustand';

import { useSession } from '../../context/SessionContext';
import { createDraftEntry } from '../../domain/workouts/draft';
import { findPreviousSets, mergeLogs, restrictLogToExercise } from '../../domain/workouts/logs';
import { EMPTY_PAGES, flattenPages } from '../../offline/pagedQueries';
import { buildExerciseHistoryQuery } from '../../offline/workouts/workoutQueries';
import { useQueuedLogs } from './useQueuedLogs';

/** The open workout, or null. */
export const useWorkoutDraft = () => useStore(useSession().draftStore, state => state.draft);

export const useDraftActions = () => useStore(useSession().draftStore, state => state.actions);

/** Returns `(draft, exercise, target?) => DraftEntry`, which prefills from the cached history. */
export const useDraftEntryFactory = () => {
  const session = useSession();
  const queuedLogs = useQueuedLogs();

  return (draft, exercise, target) => {
    const { queryKey } = buildExerciseHistoryQuery(session, session.userId, exercise.id);
    const history = mergeLogs(
      flattenPages(session.queryClient.getQueryData(queryKey) ?? EMPTY_PAGES),
      queuedLogs.map(log => restrictLogToExercise(log, exercise.id)),
    );
    return createDraftEntry({ exercise, target, previousSets: findPreviousSets(history, draft) });
  };
};
