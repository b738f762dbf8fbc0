import { useState } from 'react';
import { useController } from 'react-hook-form';

import { FieldFrame, PickerButton } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { METRICS_BY_UNIT } from '../../../src/domain/workouts/exerciseProgress';
import { listRecentExerciseIds } from '../../../src/domain/workouts/recentProgress';
import { MAX_ESTIMATE_REPS } from '../../../src/domain/workouts/scoring';
import { useTrainingProgress } from '../../../src/hooks/workouts/useTrainingProgress';
import ExercisePickerSheet from '../../shared/workouts/ExercisePickerSheet';

const HINTS = {
  est1rm: `The goal follows your best estimated 1RM, from weighted sets of up to ${MAX_ESTIMATE_REPS} reps.`,
  maxTime: 'The goal follows your longest time.',
  maxDistance: 'The goal follows your longest distance, in metres.',
};

/** Binds to the form's `exercise`, which is `{id, name, metric}` or null. */
const GoalExerciseField = () => {
  const { field, fieldState } = useController({ name: 'exercise' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const progressById = useTrainingProgress(useSession().userId).data;

  return (
    <FieldFrame
      label="Exercise"
      hint={HINTS[field.value?.metric]}
      errorMessage={fieldState.error?.message}
    >
      <PickerButton
        label="Exercise"
        icon="barbell-outline"
        valueText={field.value?.name}
        placeholder="Choose an exercise"
        isInvalid={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ExercisePickerSheet
          title="Choose an exercise"
          preferredIds={listRecentExerciseIds(progressById)}
          onSelect={({ id, name, unit }) =>
            field.onChange({ id, name, metric: METRICS_BY_UNIT[unit] })
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export default GoalExerciseField;
