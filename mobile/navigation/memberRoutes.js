import AnnouncementListScreen from '../screens/member/announcements/AnnouncementListScreen';
import AnnouncementScreen from '../screens/member/announcements/AnnouncementScreen';
import EarlierChatScreen from '../screens/member/chat/EarlierChatScreen';
import MemberChatScreen from '../screens/member/chat/MemberChatScreen';
import ConnectionsScreen from '../screens/member/connections/ConnectionsScreen';
import MemberHomeScreen from '../screens/member/home/MemberHomeScreen';
import OpenWorkoutBar from '../screens/member/logger/OpenWorkoutBar';
import DraftDetailsScreen from '../screens/member/logger/DraftDetailsScreen';
import WorkoutLoggerScreen from '../screens/member/logger/WorkoutLoggerScreen';
import WorkoutNoteScreen from '../screens/member/logger/WorkoutNoteScreen';
import WorkoutSummaryScreen from '../screens/member/logger/WorkoutSummaryScreen';
import AddFoodScreen from '../screens/member/nutrition/AddFoodScreen';
import EditFoodScreen from '../screens/member/nutrition/EditFoodScreen';
import NutritionScreen from '../screens/member/nutrition/NutritionScreen';
import PassScreen from '../screens/member/pass/PassScreen';
import GoalFormScreen from '../screens/member/progress/GoalFormScreen';
import MeasurementFormScreen from '../screens/member/progress/MeasurementFormScreen';
import MemberProgressScreen from '../screens/member/progress/MemberProgressScreen';
import PhotoFormScreen from '../screens/member/progress/PhotoFormScreen';
import ScheduleFormScreen from '../screens/member/train/ScheduleFormScreen';
import TrainScreen from '../screens/member/train/TrainScreen';
import AssignedPlanScreen from '../screens/shared/plans/AssignedPlanScreen';
import ScheduledWorkoutScreen from '../screens/shared/schedule/ScheduledWorkoutScreen';
import ExerciseHistoryScreen from '../screens/shared/workouts/exerciseHistory/ExerciseHistoryScreen';
import WorkoutLogScreen from '../screens/shared/workouts/log/WorkoutLogScreen';
import { useUnreadMessageCount } from '../src/hooks/chat/useThreads';
import { useForegroundSync } from '../src/hooks/devices/useDeviceLinks';
import { useMemberOfflineData } from '../src/hooks/useMemberOfflineData';
import { ACCOUNT_ROUTES } from './accountRoutes';
import AppTabs from './AppTabs';

const TABS = {
  Home: { component: MemberHomeScreen, icon: 'home', path: 'home' },
  Train: { component: TrainScreen, icon: 'barbell', path: 'train/:section?' },
  Nutrition: { component: NutritionScreen, icon: 'restaurant', path: 'nutrition' },
  Progress: { component: MemberProgressScreen, icon: 'stats-chart', path: 'progress/:section?' },
  Chat: { component: MemberChatScreen, icon: 'chatbubble-ellipses', path: 'chat' },
};

const MemberTabs = () => {
  useMemberOfflineData();
  useForegroundSync();
  const badgeCounts = { Chat: useUnreadMessageCount() };
  return <AppTabs tabs={TABS} badgeCounts={badgeCounts} accessory={<OpenWorkoutBar />} />;
};

export const MEMBER_ROUTES = {
  Tabs: { component: MemberTabs, routes: TABS },
  Announcements: { component: AnnouncementListScreen, path: 'announcements' },
  Announcement: { component: AnnouncementScreen, path: 'announcements/:announcementId' },
  Pass: { component: PassScreen, isModal: true, path: 'pass' },
  EarlierChat: { component: EarlierChatScreen },
  ...ACCOUNT_ROUTES,
  Connections: { component: ConnectionsScreen, path: 'connections' },
  AssignedPlan: { component: AssignedPlanScreen, path: 'plans/:planId' },
  ScheduledWorkout: { component: ScheduledWorkoutScreen, path: 'schedule/:workoutId' },
  ScheduleForm: { component: ScheduleFormScreen },
  WorkoutLogger: { component: WorkoutLoggerScreen, isModal: true },
  DraftDetails: { component: DraftDetailsScreen },
  WorkoutSummary: { component: WorkoutSummaryScreen },
  WorkoutNote: { component: WorkoutNoteScreen },
  WorkoutLog: { component: WorkoutLogScreen, path: 'logs/:logId' },
  ExerciseHistory: { component: ExerciseHistoryScreen, path: 'exercises/:exerciseId' },
  AddFood: { component: AddFoodScreen },
  EditFood: { component: EditFoodScreen },
  GoalForm: { component: GoalFormScreen },
  MeasurementForm: { component: MeasurementFormScreen },
  PhotoForm: { component: PhotoFormScreen },
};
