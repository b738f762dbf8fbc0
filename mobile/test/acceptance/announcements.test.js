import { screen, waitFor, within } from '@testing-library/react-native';

import { syncNotificationsInBackground } from '../../src/notifications/backgroundSync';
import {
  fillField,
  launchSignedInApp,
  openTab,
  pressButton,
  pressText,
  renderApp,
  setSwitch,
  setUpServer,
  terminateApp,
  waitUntilTextIsAbsent,
} from '../support';

const TITLE = 'Holiday hours';
const BODY = 'We close at 14:00 on Friday.';
const LIST_LINK = 'topset://announcements';
const UNREAD_ROW = /^Unread: Holiday hours,/;
const READ_ROW = /^Holiday hours,/;

const server = setUpServer();
let member;
let staff;
let staffApi;

beforeEach(async () => {
  member = await server.createUser();
  staff = await server.createUser({ role: 'staff' });
  staffApi = await server.createApiClient(staff);
  for (const { id } of (await staffApi.get('/staff/announcements')).items) {
    await staffApi.delete(`/announcements/${id}`);
  }
});

const postAnnouncement = fields =>
  staffApi.post('/announcements', { title: TITLE, body: BODY, published: true, ...fields });

const expectReadOnServer = async () => {
  const memberApi = await server.createApiClient(member);
  await waitFor(async () =>
    expect((await memberApi.get('/announcements')).items).toMatchObject([{ isRead: true }]),
  );
};

const openMemberList = async permission => {
  const device = await launchSignedInApp(server, member);
  device.adapters.notifications.setPermission(permission);
  await device.openLink(LIST_LINK);
  return device;
};

const openStaffList = async () => {
  const device = await launchSignedInApp(server, staff);
  await openTab('Announcements');
  return device;
};

it('acceptance check 9: a pushed announcement reaches the member and becomes read on opening', async () => {
  await openStaffList();
  await pressButton('New announcement');
  await fillField('Title', TITLE);
  await fillField('Message', BODY);
  await setSwitch('Published', true);
  await setSwitch('Send a push notification', true);
  await pressButton('Publish and notify members');
  await screen.findByText(/push sent/);

  const device = await launchSignedInApp(server, member);
  await device.tapNotification(TITLE);

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
  await expectReadOnServer();
});

it('adds a pushed announcement to the open list', async () => {
  const device = await openMemberList();
  await screen.findByText('No announcements yet');

  await postAnnouncement({ sendPush: true });

  await device.findNotification(TITLE);
  expect(await screen.findByLabelText(UNREAD_ROW)).toBeOnTheScreen();
});

it('opens an announcement from a cold start after a background fetch', async () => {
  const device = await openMemberList();
  await screen.findByText('No announcements yet');
  await terminateApp();
  await postAnnouncement({ sendPush: true });

  await syncNotificationsInBackground(device.adapters);
  device.adapters.notifications.setInitialUrl((await device.findNotification(TITLE)).url);
  await renderApp(device);

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

it('shows a title in bold until the announcement is opened', async () => {
  await postAnnouncement();
  await openMemberList();
  const findTitle = async label => within(await screen.findByLabelText(label)).getByText(TITLE);
  expect(await findTitle(UNREAD_ROW)).toHaveStyle({ fontWeight: '600' });

  await pressButton(UNREAD_ROW);
  await screen.findByText(BODY);
  await pressButton('Back');

  expect(await findTitle(READ_ROW)).toHaveStyle({ fontWeight: '400' });
});

it('opens a cached announcement offline and reports the read on reconnecting', async () => {
  await postAnnouncement();
  const device = await openMemberList();
  await screen.findByLabelText(UNREAD_ROW);
  await device.goOffline();
  await renderApp(device, { link: LIST_LINK });

  await pressButton(UNREAD_ROW);
  expect(await screen.findByText(BODY)).toBeOnTheScreen();

  await device.goOnline();
  await expectReadOnServer();
});

it('says so when a listed announcement has been withdrawn', async () => {
  const { id } = await postAnnouncement();
  const device = await openMemberList();
  await screen.findByLabelText(UNREAD_ROW);
  await staffApi.delete(`/announcements/${id}`);

  await device.openLink(`${LIST_LINK}/${id}`);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('requests the notification permission only when the member asks for it', async () => {
  const { notifications } = (await openMemberList({ status: 'undetermined' })).adapters;
  await screen.findByText('Get notified');
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Turn on notifications');

  await waitUntilTextIsAbsent('Get notified');
});

it('links to Settings when notifications are denied', async () => {
  const { notifications } = (await openMemberList({ status: 'denied' })).adapters;

  await pressButton('Open Settings');

  expect(notifications.openSettings).toHaveBeenCalled();
});

it('shows an edit in the staff list', async () => {
  await postAnnouncement({ published: false });
  await openStaffList();
  await pressText(TITLE);

  await fillField('Title', 'Easter hours');
  await pressButton('Save draft');

  expect(await screen.findByText('Easter hours')).toBeOnTheScreen();
});

it('deletes an announcement after confirmation', async () => {
  await postAnnouncement();
  const device = await openStaffList();
  await pressText(TITLE);

  await pressButton('Delete announcement');
  await device.answerDialog('Delete');

  expect(await screen.findByText('Nothing posted yet')).toBeOnTheScreen();
});
