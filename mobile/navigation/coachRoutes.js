import ClientChatScreen from '../screens/coach/chats/ClientChatScreen';
import CoachChatsScreen from '../screens/coach/chats/CoachChatsScreen';
import ClientNutritionScreen from '../screens/coach/nutrition/ClientNutritionScreen';
import NutritionTargetFormScreen from '../screens/coach/nutrition/NutritionTargetFormScreen';
import ClientProgressScreen from '../screens/coach/progress/ClientProgressScreen';
import { useUnreadMessageCount } from '../src/hooks/chat/useThreads';
import { ACCOUNT_ROUTES } from './accountRoutes';
import AppTabs from './AppTabs';

const TABS = {
  Chats: { component: CoachChatsScreen, icon: 'chatbubbles', path: 'chats' },
};

const CoachTabs = () => <AppTabs tabs={TABS} badgeCounts={{ Chats: useUnreadMessageCount() }} />;

export const COACH_ROUTES = {
  Tabs: { component: CoachTabs, routes: TABS },
  ...ACCOUNT_ROUTES,
  ClientChat: { component: ClientChatScreen, path: 'clients/:memberId/chat' },
  ClientNutrition: { component: ClientNutritionScreen, path: 'clients/:memberId/nutrition' },
  ClientProgress: { component: ClientProgressScreen, path: 'clients/:memberId/progress' },
  NutritionTargetForm: { component: NutritionTargetFormScreen },
};
