import { useNavigation } from '@react-navigation/native';

import { OverflowMenu } from '../../../../components';
import { getLogTitle } from '../../../../src/domain/workouts/logs';
import { useAsyncAction } from '../../../../src/hooks/useAsyncAction';
import { useLogWrites } from '../../../../src/hooks/workouts/useLogWrites';
import { useStartWorkout } from '../../../../src/hooks/workouts/useStartWorkout';

const DELETE_CONFIRMATION = {
  title: 'Delete this workout?',
  message: 'Its sets leave your history, and your bests are recalculated.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

const WorkoutLogMenu = ({ log }) => {
  const navigation = useNavigation();
  const { editWorkout } = useStartWorkout();
  const { deleteRecord } = useLogWrites();
  const deleteAction = useAsyncAction({
    confirmation: DELETE_CONFIRMATION,
    failureTitle: 'Couldn’t delete the workout',
    action: async () => {
      await deleteRecord(log);
      navigation.goBack();
    },
  });

  return (
    <OverflowMenu
      title={getLogTitle(log)}
      actions={[
        { label: 'Edit workout', icon: 'create', onPress: () => editWorkout(log) },
        { label: 'Delete workout', icon: 'trash', isDestructive: true, onPress: deleteAction.run },
      ]}
    />
  );
};

export default WorkoutLogMenu;
