import { listRecentExerciseIds } from '../../../src/domain/workouts/recentProgress';
import { useDraftActions, useDraftEntryFactory } from '../../../src/hooks/workouts/useWorkoutDraft';
import ExercisePickerSheet from '../../shared/workouts/ExercisePickerSheet';

/** Adds the chosen exercise to the draft or, with `replacedId`, substitutes it for that exercise. */
const DraftExercisePicker = ({ draft, progressById, replacedId, onClose }) => {
  const { addEntry, replaceEntry } = useDraftActions();
  const createEntry = useDraftEntryFactory();

  const applySelection = exercise => {
    const entry = createEntry(draft, exercise);
    if (replacedId) {
      replaceEntry(replacedId, entry);
    } else {
      addEntry(entry);
    }
  };

  return (
    <ExercisePickerSheet
      title={replacedId ? 'Replace exercise' : 'Add exercise'}
      excludedIds={draft.entries.map(entry => entry.exercise.id)}
      preferredIds={listRecentExerciseIds(progressById)}
      onSelect={applySelection}
      onClose={onClose}
    />
  );
};

export default DraftExercisePicker;
