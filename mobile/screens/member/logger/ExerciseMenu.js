import { useAdapters } from '../../../src/context/AdaptersContext';
import { useDraftActions } from '../../../src/hooks/workouts/useWorkoutDraft';
import { formatCount } from '../../../src/utils/numbers';
import ListItemMenu from '../../shared/workouts/ListItemMenu';

const ExerciseMenu = ({ entry: { exercise, sets }, index, isLast, onOpenHistory, onReplace }) => {
  const { dialogs } = useAdapters();
  const { moveEntry, removeEntry } = useDraftActions();
  const completedCount = sets.filter(set => set.isCompleted).length;

  const confirmAndRun = async (verb, callback) => {
    const isConfirmed =
      completedCount === 0 ||
      (await dialogs.confirmAction({
        title: `${verb} ${exercise.name}?`,
        message: `Its ${formatCount(completedCount, 'completed set')} will be lost.`,
        confirmLabel: verb,
        isDestructive: true,
      }));
    if (isConfirmed) {
      callback(exercise.id);
    }
  };

  return (
    <ListItemMenu
      title={exercise.name}
      index={index}
      isLast={isLast}
      actions={[
        { label: 'View history', icon: 'analytics', onPress: onOpenHistory },
        {
          label: 'Replace exercise',
          icon: 'swap-horizontal',
          onPress: () => confirmAndRun('Replace', onReplace),
        },
      ]}
      removeLabel="Remove exercise"
      onMove={newIndex => moveEntry(index, newIndex)}
      onRemove={() => confirmAndRun('Remove', removeEntry)}
    />
  );
};

export default ExerciseMenu;
