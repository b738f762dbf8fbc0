import { useNavigation } from '@react-navigation/native';
import moment from 'moment';

import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { createDraft, createDraftFromLog } from '../../domain/workouts/draft';
import { useExercisesById } from './useExercises';
import { useDraftEntryFactory } from './useWorkoutDraft';

const RESUME_CONFIRMATION = {
  title: 'A workout is already open',
  message: 'Finish or discard it before you open another.',
  confirmLabel: 'Resume it',
};

/** Functions that open the logger. None of them replaces a workout that is already open. */
export const useStartWorkout = () => {
  const navigation = useNavigation();
  const { dialogs } = useAdapters();
  const { draftStore } = useSession();
  const exercisesById = useExercisesById().data;
  const createEntry = useDraftEntryFactory();

  const openLogger = async newDraft => {
    const { draft, actions } = draftStore.getState();
    if (!draft || draft.entries.length === 0) {
      actions.openDraft(newDraft);
    } else if (!(await dialogs.confirmAction(RESUME_CONFIRMATION))) {
      return;
    }
    navigation.navigate('WorkoutLogger');
  };

  return {
    /** `items` are plan items: `{exerciseId, sets, reps, load, seconds, meters}`, one per exercise. */
    startWorkout: ({ title = null, scheduledWorkoutId = null, items = [] } = {}) => {
      const draft = createDraft({ title, scheduledWorkoutId });
      const entries = items.map(({ exerciseId, ...target }) =>
        createEntry(draft, exercisesById.get(exerciseId), target),
      );
      return openLogger({ ...draft, entries });
    },
    startPastWorkout: () => {
      const startedAt = moment().subtract(1, 'day').startOf('hour');
      const endedAt = startedAt.clone().add(1, 'hour');
      return openLogger(
        createDraft({ startedAt: startedAt.toISOString(), endedAt: endedAt.toISOString() }),
      );
    },
    editWorkout: log => openLogger(createDraftFromLog(log, exercisesById)),
  };
};
