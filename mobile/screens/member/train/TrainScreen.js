import { ActionButton, ScreenLayout, SegmentedControl, TabHeader } from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { useStartWorkout } from '../../../src/hooks/workouts/useStartWorkout';
import ScheduleView from '../../shared/schedule/ScheduleView';
import { useRouteSection } from '../../shared/useRouteSection';
import PersonalBestList from '../../shared/workouts/PersonalBestList';
import WorkoutHistoryList from '../../shared/workouts/WorkoutHistoryList';
import AssignedPlanList from './AssignedPlanList';

const SECTIONS = [
  { value: 'calendar', label: 'Calendar' },
  { value: 'plans', label: 'Plans' },
  { value: 'history', label: 'History' },
  { value: 'bests', label: 'Bests' },
];

const TrainScreen = ({ navigation }) => {
  const { userId } = useSession();
  const { startWorkout, startScheduledWorkout, startPastWorkout } = useStartWorkout();
  const sectionControl = useRouteSection(SECTIONS);
  const section = sectionControl.value;

  return (
    <ScreenLayout
      header={
        <TabHeader
          title="Train"
          actions={
            <ActionButton
              isCompact
              variant="tonal"
              icon="play"
              label="Start"
              accessibilityLabel="Start an empty workout"
              onPress={startWorkout}
            />
          }
        >
          <SegmentedControl {...sectionControl} />
        </TabHeader>
      }
    >
      {section === 'calendar' && (
        <ScheduleView
          memberId={userId}
          onSchedule={date => navigation.navigate('ScheduleForm', { date })}
          onStart={startScheduledWorkout}
        />
      )}
      {section === 'plans' && <AssignedPlanList onStartWorkout={startWorkout} />}
      {section === 'history' && (
        <WorkoutHistoryList memberId={userId} onLogPastWorkout={startPastWorkout} />
      )}
      {section === 'bests' && <PersonalBestList memberId={userId} onStartWorkout={startWorkout} />}
    </ScreenLayout>
  );
};

export default TrainScreen;
