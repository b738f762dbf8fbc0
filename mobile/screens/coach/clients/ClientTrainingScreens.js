import ScheduleView from '../../shared/schedule/ScheduleView';
import PersonalBestList from '../../shared/workouts/PersonalBestList';
import WorkoutHistoryList from '../../shared/workouts/WorkoutHistoryList';
import ClientViewLayout from './ClientViewLayout';

export const ClientWorkoutsScreen = ({ route }) => (
  <ClientViewLayout title="Workouts" memberId={route.params.memberId}>
    <WorkoutHistoryList memberId={route.params.memberId} />
  </ClientViewLayout>
);

export const ClientBestsScreen = ({ route }) => (
  <ClientViewLayout title="Bests" memberId={route.params.memberId}>
    <PersonalBestList memberId={route.params.memberId} />
  </ClientViewLayout>
);

export const ClientScheduleScreen = ({ route }) => (
  <ClientViewLayout title="Schedule" memberId={route.params.memberId}>
    <ScheduleView memberId={route.params.memberId} />
  </ClientViewLayout>
);
