import { ActionButton } from '../../../components';
import { useToday } from '../../../src/hooks/useToday';
import { useStartWorkout } from '../../../src/hooks/workouts/useStartWorkout';
import { toDateKey } from '../../../src/utils/dates';

/** Start and, for a workout on an earlier day, a way to log it afterwards. */
const ScheduledWorkoutActions = ({ workout }) => {
  const { startScheduledWorkout, logScheduledWorkout } = useStartWorkout();
  const today = useToday();

  return (
    <>
      {toDateKey(workout.startsAt) < today && (
        <ActionButton
          variant="tonal"
          label="I did it, log it now"
          onPress={() => logScheduledWorkout(workout)}
        />
      )}
      <ActionButton
        icon="play"
        label="Start workout"
        onPress={() => startScheduledWorkout(workout)}
      />
    </>
  );
};

export default ScheduledWorkoutActions;
