import ClientChatScreen from '../screens/coach/chats/ClientChatScreen';
import CoachChatsScreen from '../screens/coach/chats/CoachChatsScreen';
import ClientNutritionScreen from '../screens/coach/nutrition/ClientNutritionScreen';
import NutritionTargetFormScreen from '../screens/coach/nutrition/NutritionTargetFormScreen';
import ClientProgressScreen from '../screens/coach/progress/ClientProgressScreen';
import AssignedMembersScreen from '../screens/coach/clients/AssignedMembersScreen';
import ClientOverviewScreen from '../screens/coach/clients/ClientOverviewScreen';
import {
  ClientBestsScreen,
  ClientScheduleScreen,
  ClientWorkoutsScreen,
} from '../screens/coach/clients/ClientTrainingScreens';
import ExerciseEditorScreen from '../screens/coach/library/ExerciseEditorScreen';
import LibraryScreen from '../screens/coach/library/LibraryScreen';
import PlanEditorScreen from '../screens/coach/library/PlanEditorScreen';
import AssignedPlanScreen from '../screens/shared/plans/AssignedPlanScreen';
import ScheduledWorkoutScreen from '../screens/shared/schedule/ScheduledWorkoutScreen';
import ExerciseHistoryScreen from '../screens/shared/workouts/exerciseHistory/ExerciseHistoryScreen';
import WorkoutLogScreen from '../screens/shared/workouts/log/WorkoutLogScreen';
import { useUnreadMessageCount } from '../src/hooks/chat/useThreads';
import { ACCOUNT_ROUTES } from './accountRoutes';
import AppTabs from './AppTabs';

const TABS = {
  Clients: { component: AssignedMembersScreen, icon: 'people', path: 'clients' },
  Chats: { component: CoachChatsScreen, icon: 'chatbubbles', path: 'chats' },
  Library: { component: LibraryScreen, icon: 'library', path: 'library/:section?' },
};

const CoachTabs = () => <AppTabs tabs={TABS} badgeCounts={{ Chats: useUnreadMessageCount() }} />;

export const COACH_ROUTES = {
  Tabs: { component: CoachTabs, routes: TABS },
  ...ACCOUNT_ROUTES,
  ClientChat: { component: ClientChatScreen, path: 'clients/:memberId/chat' },
  ClientNutrition: { component: ClientNutritionScreen, path: 'clients/:memberId/nutrition' },
  ClientProgress: { component: ClientProgressScreen, path: 'clients/:memberId/progress' },
  NutritionTargetForm: { component: NutritionTargetFormScreen },
  Client: { component: ClientOverviewScreen, path: 'clients/:memberId' },
  ClientWorkouts: { component: ClientWorkoutsScreen, path: 'clients/:memberId/workouts' },
  ClientBests: { component: ClientBestsScreen, path: 'clients/:memberId/bests' },
  ClientSchedule: { component: ClientScheduleScreen, path: 'clients/:memberId/schedule' },
  AssignedPlan: { component: AssignedPlanScreen },
  ScheduledWorkout: { component: ScheduledWorkoutScreen },
  WorkoutLog: { component: WorkoutLogScreen },
  ExerciseHistory: { component: ExerciseHistoryScreen },
  PlanEditor: { component: PlanEditorScreen },
  ExerciseEditor: { component: ExerciseEditorScreen },
};
