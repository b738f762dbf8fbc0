import { OverflowMenu } from '../../../components';
import { useAdapters } from '../../../src/context/AdaptersContext';
import { useDraftActions } from '../../../src/hooks/workouts/useWorkoutDraft';
import { formatCount } from '../../../src/utils/numbers';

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
    <OverflowMenu
      title={exercise.name}
      actions={[
        { label: 'View history', icon: 'analytics', onPress: onOpenHistory },
        index > 0 && {
          label: 'Move up',
          icon: 'arrow-up',
          onPress: () => moveEntry(index, index - 1),
        },
        !isLast && {
          label: 'Move down',
          icon: 'arrow-down',
          onPress: () => moveEntry(index, index + 1),
        },
        {
          label: 'Replace exercise',
          icon: 'swap-horizontal',
          onPress: () => confirmAndRun('Replace', onReplace),
        },
        {
          label: 'Remove exercise',
          icon: 'trash',
          isDestructive: true,
          onPress: () => confirmAndRun('Remove', removeEntry),
        },
      ]}
    />
  );
};

export default ExerciseMenu;
