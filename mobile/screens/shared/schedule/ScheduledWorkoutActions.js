import { useNavigation } from '@react-navigation/native';

import { ActionButton, Column, Row } from '../../../components';
import { useScheduleWrites } from '../../../src/hooks/coaching/useScheduleWrites';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { useStartWorkout } from '../../../src/hooks/workouts/useStartWorkout';
import { SCHEDULE_ERROR_MESSAGES } from './scheduleErrorMessages';

const CANCEL_CONFIRMATION = {
  title: 'Cancel this workout?',
  message: 'It leaves your calendar, and you won’t get a reminder.',
  confirmLabel: 'Cancel workout',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

/** The member's actions on a planned or missed workout. */
const ScheduledWorkoutActions = ({ workout, isPast }) => {
  const navigation = useNavigation();
  const { startScheduledWorkout, logScheduledWorkout } = useStartWorkout();
  const { cancelWorkout } = useScheduleWrites();
  const cancelAction = useAsyncAction({
    confirmation: CANCEL_CONFIRMATION,
    failureTitle: 'Couldn’t cancel the workout',
    errorMessages: SCHEDULE_ERROR_MESSAGES,
    action: async () => {
      await cancelWorkout(workout.id);
      navigation.goBack();
    },
  });

  return (
    <Column gap="sm">
      <ActionButton
        icon="play"
        label="Start workout"
        onPress={() => startScheduledWorkout(workout)}
      />
      {isPast && (
        <ActionButton
          variant="tonal"
          label="I did it, log it now"
          onPress={() => logScheduledWorkout(workout)}
        />
      )}
      <Row>
        <Column isFlexible>
          <ActionButton
            variant="tonal"
            label="Edit"
            accessibilityLabel="Edit workout"
            onPress={() => navigation.navigate('ScheduleForm', { workout })}
          />
        </Column>
        <Column isFlexible>
          <ActionButton
            variant="danger"
            label="Cancel"
            accessibilityLabel="Cancel workout"
            isLoading={cancelAction.isRunning}
            onPress={cancelAction.run}
          />
        </Column>
      </Row>
    </Column>
  );
};

export default ScheduledWorkoutActions;
