import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import {
  ActionButton,
  EmptyState,
  IconTile,
  ListRow,
  RowGroup,
  ScreenLayout,
  ScrollContent,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { isLiveDraft } from '../../../src/domain/workouts/draft';
import { computeDurationMinutes } from '../../../src/domain/workouts/logs';
import { useFinishWorkout } from '../../../src/hooks/workouts/useFinishWorkout';
import { useTrainingProgress } from '../../../src/hooks/workouts/useTrainingProgress';
import { useWorkoutDraft } from '../../../src/hooks/workouts/useWorkoutDraft';
import { formatDateTime, formatMinutes } from '../../../src/utils/dates';
import DiscardWorkoutButton from './DiscardWorkoutButton';
import DraftExercisePicker from './DraftExercisePicker';
import ExerciseCard from './ExerciseCard';
import LoggerHeader from './LoggerHeader';
import { WORKOUT_OFFLINE_MESSAGE } from './offlineMessage';
import RestTimerBar from './RestTimerBar';

const WorkoutDateRow = ({ draft }) => {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="calendar" />}
        title={formatDateTime(draft.startedAt)}
        subtitle={`${formatMinutes(computeDurationMinutes(draft))} · Tap to change`}
        onPress={() => navigation.navigate('DraftDetails')}
      />
    </RowGroup>
  );
};

const WorkoutLogger = ({ draft }) => {
  const { userId } = useSession();
  const progressById = useTrainingProgress(userId).data;
  const finishAction = useFinishWorkout(draft, progressById);
  const [picker, setPicker] = useState(null);
  const openPicker = useCallback(replacedId => setPicker({ replacedId }), []);
  const addAction = { label: 'Add exercise', icon: 'add', onPress: openPicker };

  return (
    <ScreenLayout
      header={<LoggerHeader draft={draft} finishAction={finishAction} />}
      footer={
        draft.restEndsAt && (
          <RestTimerBar restEndsAt={draft.restEndsAt} restSeconds={draft.restSeconds} />
        )
      }
      offlineMessage={WORKOUT_OFFLINE_MESSAGE}
    >
      <ScrollContent>
        {!isLiveDraft(draft) && <WorkoutDateRow draft={draft} />}
        {draft.entries.map((entry, index) => (
          <ExerciseCard
            key={entry.exercise.id}
            entry={entry}
            index={index}
            isLast={index === draft.entries.length - 1}
            progress={progressById?.get(entry.exercise.id)}
            logId={draft.logId}
            startedAt={draft.startedAt}
            isLive={isLiveDraft(draft)}
            onReplace={openPicker}
          />
        ))}
        {draft.entries.length > 0 ? (
          <ActionButton variant="tonal" {...addAction} />
        ) : (
          <EmptyState
            icon="barbell-outline"
            title="What’s first?"
            message="Pick an exercise. Its sets are filled in from last time."
            action={addAction}
          />
        )}
        <DiscardWorkoutButton draft={draft} />
      </ScrollContent>
      {picker && (
        <DraftExercisePicker
          draft={draft}
          progressById={progressById}
          replacedId={picker.replacedId}
          onClose={() => setPicker(null)}
        />
      )}
    </ScreenLayout>
  );
};

const WorkoutLoggerScreen = () => {
  const draft = useWorkoutDraft();
  // The draft is already closed while this screen animates out.
  return draft ? <WorkoutLogger draft={draft} /> : <ScreenLayout />;
};

export default WorkoutLoggerScreen;
