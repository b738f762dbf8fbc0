import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet } from '../../../components';
import { useGoalWrites } from '../../../src/hooks/progress/useGoals';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import GoalList from '../../shared/progress/GoalList';

const DELETE_CONFIRMATION = {
  title: 'Delete this goal?',
  message: 'Your measurements and workouts stay. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

const EditableGoalList = ({ memberId, onAdd }) => {
  const navigation = useNavigation();
  const [selectedGoal, setSelectedGoal] = useState(null);
  const { setGoalStatus, removeGoal } = useGoalWrites();
  const statusAction = useAsyncAction({
    action: setGoalStatus,
    failureTitle: 'Couldn’t update the goal',
  });
  const deleteAction = useAsyncAction({
    action: removeGoal,
    confirmation: DELETE_CONFIRMATION,
    failureTitle: 'Couldn’t delete the goal',
  });

  const listActions = goal => {
    const { id, metric, exerciseId, status } = goal;
    return [
      exerciseId
        ? {
            label: 'View exercise history',
            icon: 'analytics',
            onPress: () => navigation.navigate('ExerciseHistory', { exerciseId }),
          }
        : {
            label: 'Add a measurement',
            icon: 'add',
            onPress: () => navigation.navigate('MeasurementForm', { metric }),
          },
      {
        label: 'Edit goal',
        icon: 'create',
        onPress: () => navigation.navigate('GoalForm', { goal }),
      },
      status === 'active' && {
        label: 'Abandon goal',
        subtitle: 'You can resume it later.',
        icon: 'pause',
        onPress: () => statusAction.run(id, 'abandoned'),
      },
      status === 'abandoned' && {
        label: 'Resume goal',
        icon: 'play',
        onPress: () => statusAction.run(id, 'active'),
      },
      {
        label: 'Delete goal',
        icon: 'trash',
        isDestructive: true,
        onPress: () => deleteAction.run(id),
      },
    ];
  };

  return (
    <>
      <GoalList memberId={memberId} onAdd={onAdd} onSelect={setSelectedGoal} />
      {selectedGoal && (
        <ActionSheet
          title={selectedGoal.title}
          actions={listActions(selectedGoal)}
          onClose={() => setSelectedGoal(null)}
        />
      )}
    </>
  );
};

export default EditableGoalList;
