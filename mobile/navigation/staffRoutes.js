import AnnouncementEditorScreen from '../screens/staff/announcements/AnnouncementEditorScreen';
import StaffAnnouncementsScreen from '../screens/staff/announcements/StaffAnnouncementsScreen';
import InvitationEmailScreen from '../screens/staff/members/InvitationEmailScreen';
import InviteScreen from '../screens/staff/members/InviteScreen';
import MemberDetailScreen from '../screens/staff/members/MemberDetailScreen';
import MembershipFormScreen from '../screens/staff/members/MembershipFormScreen';
import MembersScreen from '../screens/staff/members/MembersScreen';
import { ACCOUNT_ROUTES } from './accountRoutes';
import AppTabs from './AppTabs';

const TABS = {
  Members: { component: MembersScreen, icon: 'people' },
  Announcements: { component: StaffAnnouncementsScreen, icon: 'megaphone', path: 'announcements' },
};

const StaffTabs = () => <AppTabs tabs={TABS} />;

export const STAFF_ROUTES = {
  Tabs: { component: StaffTabs, routes: TABS },
  ...ACCOUNT_ROUTES,
  MemberDetail: { component: MemberDetailScreen },
  MembershipForm: { component: MembershipFormScreen },
  Invite: { component: InviteScreen },
  InvitationEmail: { component: InvitationEmailScreen },
  AnnouncementEditor: { component: AnnouncementEditorScreen },
};
