import { useNavigation } from '@react-navigation/native';

import { ActionButton } from '../../../components';
import { useScheduleWrites } from '../../../src/hooks/coaching/useScheduleWrites';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { SCHEDULE_ERROR_MESSAGES } from './scheduleErrorMessages';

const CANCEL_CONFIRMATION = {
  title: 'Cancel this workout?',
  message: 'It leaves your calendar, and you won’t get a reminder.',
  confirmLabel: 'Cancel workout',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

const CancelWorkoutButton = ({ workoutId }) => {
  const navigation = useNavigation();
  const { cancelWorkout } = useScheduleWrites();
  const cancelAction = useAsyncAction({
    confirmation: CANCEL_CONFIRMATION,
    failureTitle: 'Couldn’t cancel the workout',
    errorMessages: SCHEDULE_ERROR_MESSAGES,
    action: async () => {
      await cancelWorkout(workoutId);
      navigation.goBack();
    },
  });

  return (
    <ActionButton
      variant="danger"
      label="Cancel workout"
      isLoading={cancelAction.isRunning}
      onPress={cancelAction.run}
    />
  );
};

export default CancelWorkoutButton;
