import { useNavigation } from '@react-navigation/native';

import { ActionButton, Column, Row } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { isPlannedOn } from '../../../src/domain/coaching/schedule';
import { useSchedule } from '../../../src/hooks/coaching/useSchedule';
import { useToday } from '../../../src/hooks/useToday';
import { useStartWorkout } from '../../../src/hooks/workouts/useStartWorkout';

/** Start and Schedule. Starting a day that is planned for today completes that calendar entry. */
const PlanDayActions = ({ planId, day: { dayIndex, title, items } }) => {
  const navigation = useNavigation();
  const { startWorkout } = useStartWorkout();
  const today = useToday();
  const scheduledWorkout = useSchedule(useSession().userId).data?.find(
    workout =>
      workout.planId === planId && workout.dayIndex === dayIndex && isPlannedOn(workout, today),
  );

  return (
    <Row>
      <Column isFlexible>
        <ActionButton
          variant="tonal"
          label="Schedule"
          accessibilityLabel={`Schedule ${title}`}
          onPress={() =>
            navigation.navigate('ScheduleForm', { workout: { planId, dayIndex, title } })
          }
        />
      </Column>
      <Column isFlexible>
        <ActionButton
          icon="play"
          label="Start"
          accessibilityLabel={`Start ${title}`}
          onPress={() => startWorkout({ title, items, scheduledWorkoutId: scheduledWorkout?.id })}
        />
      </Column>
    </Row>
  );
};

export default PlanDayActions;
