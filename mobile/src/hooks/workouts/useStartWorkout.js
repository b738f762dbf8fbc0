import { useNavigation } from '@react-navigation/native';
import moment from 'moment';

import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { createDraft, createDraftFromLog } from '../../domain/workouts/draft';
import { addMissingExercises } from '../../offline/coaching/planQueries';
import { useExercisesById } from './useExercises';
import { useDraftEntryFactory } from './useWorkoutDraft';

const RESUME_CONFIRMATION = {
  title: 'A workout is already open',
  message: 'Finish or discard it before you open another.',
  confirmLabel: 'Resume it',
};

const isSameScheduledWorkout = (draft, newDraft) =>
  draft.scheduledWorkoutId !== null && draft.scheduledWorkoutId === newDraft.scheduledWorkoutId;

const buildPastTimes = startedAt => ({
  startedAt: moment(startedAt).toISOString(),
  endedAt: moment(startedAt).add(1, 'hour').toISOString(),
});

/** Functions that open the logger. None of them replaces a workout that is already open. */
export const useStartWorkout = () => {
  const navigation = useNavigation();
  const { dialogs } = useAdapters();
  const { draftStore, queryClient } = useSession();
  const exercisesById = useExercisesById().data;
  const createEntry = useDraftEntryFactory();

  const openLogger = async newDraft => {
    const { draft, actions } = draftStore.getState();
    if (!draft || draft.entries.length === 0) {
      actions.openDraft(newDraft);
    } else if (
      !isSameScheduledWorkout(draft, newDraft) &&
      !(await dialogs.confirmAction(RESUME_CONFIRMATION))
    ) {
      return;
    }
    navigation.navigate('WorkoutLogger');
  };

  /** `items` are a plan day's items, one per exercise. `times` is `{startedAt, endedAt}` for a past workout. */
  const startWorkout = ({ title = null, scheduledWorkoutId = null, items = [], times } = {}) => {
    addMissingExercises(
      queryClient,
      items.map(item => item.exercise),
    );
    const draft = createDraft({ title, scheduledWorkoutId, ...times });
    const entries = items.map(({ exerciseId, exercise, ...target }) =>
      createEntry(draft, exercise, target),
    );
    return openLogger({ ...draft, entries });
  };

  return {
    startWorkout,
    startScheduledWorkout: ({ id, title, items }) =>
      startWorkout({ title, items, scheduledWorkoutId: id }),
    logScheduledWorkout: ({ id, title, items, startsAt }) =>
      startWorkout({ title, items, scheduledWorkoutId: id, times: buildPastTimes(startsAt) }),
    startPastWorkout: () =>
      startWorkout({ times: buildPastTimes(moment().subtract(1, 'day').startOf('hour')) }),
    editWorkout: log => openLogger(createDraftFromLog(log, exercisesById)),
  };
};
