import { useNavigation } from '@react-navigation/native';

import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { useToastQueue } from '../../context/ToastQueueContext';
import { buildReminderUrl } from '../../domain/coaching/schedule';
import { buildLogFromDraft, countDraftSets, parseCompletedSets } from '../../domain/workouts/draft';
import { describePersonalBests, formatSet } from '../../domain/workouts/formatting';
import { detectPersonalBest, isImplausibleGain } from '../../domain/workouts/personalBests';
import { MAX_SET_COUNT } from '../../domain/workouts/setInputs';
import { formatCount } from '../../utils/numbers';
import { useAsyncAction } from '../useAsyncAction';
import { useLogWrites } from './useLogWrites';
import { useDraftActions } from './useWorkoutDraft';

const describeBlockingError = ({ completedCount, invalidCount }) => {
  if (invalidCount > 0) {
    return { title: 'Check your sets', message: 'Fix the values marked in red, then finish.' };
  }
  if (completedCount > MAX_SET_COUNT) {
    return { title: 'Too many sets', message: `A workout holds up to ${MAX_SET_COUNT} sets.` };
  }
  return completedCount === 0
    ? { title: 'No sets done yet', message: 'Tick at least one set to save this workout.' }
    : null;
};

const listConfirmations = ({ totalCount, completedCount }, personalBests) => {
  const confirmations = personalBests.filter(isImplausibleGain).map(({ exercise, set }) => ({
    title: 'Is that right?',
    message: `${exercise.name}: ${formatSet(set)} is far above your best.`,
    confirmLabel: 'Yes, save it',
    cancelLabel: 'Let me fix it',
  }));
  if (completedCount < totalCount) {
    confirmations.push({
      title: 'Finish with sets left?',
      message: `${formatCount(totalCount - completedCount, 'set isn’t', 'sets aren’t')} ticked and won’t be saved.`,
      confirmLabel: 'Finish',
      cancelLabel: 'Keep going',
    });
  }
  return confirmations;
};

/** Detects nothing while `progressById` is undefined, because an unknown history proves no record. */
const detectDraftPersonalBests = (draft, progressById) =>
  progressById
    ? draft.entries.flatMap(entry => {
        const personalBest = progressById.get(entry.exercise.id)?.personalBest;
        return detectPersonalBest(entry.exercise, parseCompletedSets(entry), personalBest) ?? [];
      })
    : [];

/** An async action that saves `draft` and announces its personal bests without waiting for the network. */
export const useFinishWorkout = (draft, progressById) => {
  const navigation = useNavigation();
  const { dialogs, haptics } = useAdapters();
  const { userId, notificationManager } = useSession();
  const { enqueueToast } = useToastQueue();
  const { saveRecord } = useLogWrites();
  const { closeDraft } = useDraftActions();

  const announcePersonalBests = personalBests => {
    haptics.playSuccess();
    enqueueToast({
      ...describePersonalBests(personalBests),
      tone: 'personalBest',
      onPress: () =>
        navigation.navigate('ExerciseHistory', {
          memberId: userId,
          exerciseId: personalBests[0].exercise.id,
        }),
    });
  };

  const finishWorkout = async () => {
    const setCounts = countDraftSets(draft);
    const blockingError = describeBlockingError(setCounts);
    if (blockingError) {
      enqueueToast({ ...blockingError, tone: 'danger' });
      return;
    }

    const personalBests = detectDraftPersonalBests(draft, progressById);
    for (const confirmation of listConfirmations(setCounts, personalBests)) {
      if (!(await dialogs.confirmAction(confirmation))) {
        return;
      }
    }

    await saveRecord(buildLogFromDraft(draft));
    if (draft.scheduledWorkoutId) {
      // The server cancels the reminder too, but offline the phone's own alarm would still fire.
      notificationManager.cancelNotifications(buildReminderUrl(draft.scheduledWorkoutId));
    }
    if (draft.updatedAt) {
      navigation.goBack();
    } else {
      navigation.replace('WorkoutSummary', { logId: draft.logId });
    }
    closeDraft();
    if (personalBests.length > 0) {
      announcePersonalBests(personalBests);
    }
  };

  return useAsyncAction({ action: finishWorkout, failureTitle: 'Couldn’t save your workout' });
};
