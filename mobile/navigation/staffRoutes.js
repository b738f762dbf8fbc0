import AnnouncementEditorScreen from '../screens/staff/announcements/AnnouncementEditorScreen';
import StaffAnnouncementsScreen from '../screens/staff/announcements/StaffAnnouncementsScreen';
import AppTabs from './AppTabs';

const TABS = {
  Announcements: { component: StaffAnnouncementsScreen, icon: 'megaphone', path: 'announcements' },
};

const StaffTabs = () => <AppTabs tabs={TABS} />;

export const STAFF_ROUTES = {
  Tabs: { component: StaffTabs, routes: TABS },
  AnnouncementEditor: { component: AnnouncementEditorScreen },
};
