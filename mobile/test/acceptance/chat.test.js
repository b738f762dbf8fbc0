import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  fillField,
  launchSignedInApp,
  openTab,
  pressButton,
  renderApp,
  setUpServer,
  waitUntilTextIsAbsent,
} from '../support';
import {
  connectPeer,
  launchOnMemberChat,
  submitImage,
  submitMessage,
  waitUntilRead,
} from '../support/chat';
import { HOUR_MS } from '../support/durations';

const QUEUED_STATUS = /, Waiting to send$/;
const DELIVERED_STATUS = /, Delivered$/;

const server = setUpServer();
let coach;
let member;

beforeEach(async () => {
  coach = await server.createUser({ role: 'coach', name: 'Jonas Lind' });
  member = await server.createUser({ name: 'Maya Okafor', coachId: coach.id });
});

const openMemberChat = () => launchOnMemberChat(server, { coach, member });

const assignCoach = async coachId => {
  const staffApi = await server.createStaffClient();
  await staffApi.put(`/users/${member.id}/coach`, { coachId });
};

it('acceptance check 8: an offline message shows a clock, then reaches the coach and shows delivered', async () => {
  const { device, peer } = await openMemberChat();
  await device.goOffline();
  await submitMessage('105 for five!');
  await screen.findByLabelText(QUEUED_STATUS);

  await device.goOnline();

  expect(await screen.findByLabelText(DELIVERED_STATUS)).toBeOnTheScreen();
  await waitFor(() => expect(peer.receivedMessages).toMatchObject([{ text: '105 for five!' }]));
});

it('shows Read once the coach has read the message', async () => {
  const { peer } = await openMemberChat();
  await submitMessage('Will do');
  await screen.findByLabelText(DELIVERED_STATUS);

  await peer.markRead((await peer.fetchHistory())[0]);

  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

it('sends offline text and images in order after a restart', async () => {
  const { device, peer } = await openMemberChat();
  await device.goOffline();
  await submitMessage('First');
  await submitImage();
  await submitMessage('Third');
  await renderApp(device, { link: 'topset://chat' });
  await waitFor(() => expect(screen.getAllByLabelText(QUEUED_STATUS)).toHaveLength(3));

  await device.goOnline();

  const expectedMessages = [
    { text: 'First' },
    { imagePath: expect.any(String) },
    { text: 'Third' },
  ];
  await waitFor(() => expect(peer.receivedMessages).toMatchObject(expectedMessages));
  await waitFor(() => expect(device.adapters.files.documents.listNames()).toEqual([]));
});

it('fetches missed messages when the socket reconnects with an expired token', async () => {
  const { device, peer } = await openMemberChat();
  await peer.sendText('Received live');
  await waitUntilRead(peer);
  device.setServerReachable(false);
  await peer.sendText('Missed one');
  await peer.sendText('Missed two');
  await server.setTime(server.getTime() + HOUR_MS);

  device.setServerReachable(true);

  expect(await screen.findAllByText(/^Missed/)).toHaveLength(2);
});

it('pages through more missed messages than one page holds, without a gap', async () => {
  const { device, peer } = await openMemberChat();
  const [firstText, ...missedTexts] = Array.from({ length: 46 }, (_, index) => `Tip ${index}`);
  await peer.sendText(firstText);
  await screen.findByText(firstText);
  await device.goOffline();
  for (const text of missedTexts) {
    await peer.sendText(text);
  }

  await device.goOnline();
  await waitUntilRead(peer);
  await pressButton('Show more');

  // The list is virtualized, so its data holds more messages than are rendered.
  const getListedTexts = () => screen.UNSAFE_getByType(FlatList).props.data.map(({ text }) => text);
  await waitFor(() => expect(getListedTexts().reverse()).toEqual([firstText, ...missedTexts]));
});

it('shows one tick while a message is in flight', async () => {
  const { device } = await openMemberChat();
  device.adapters.files.createUploadPart = () => new Promise(() => {});

  await submitImage();

  expect(await screen.findByLabelText(/, Sent$/)).toBeOnTheScreen();
});

it('displays no notification inside the thread', async () => {
  const { device, peer } = await openMemberChat();

  await peer.sendText('Go for 105');

  await waitUntilRead(peer);
  expect(device.adapters.notifications.displayed).toEqual([]);
});

it('notifies and keeps the message unread while the open thread is in the background', async () => {
  const { device, peer } = await openMemberChat();
  await device.enterBackground();

  await peer.sendText('Go for 105');

  expect(await device.findNotification('Jonas Lind')).toMatchObject({ body: 'Go for 105' });
  expect(await screen.findByLabelText('Chat tab, 1 unread')).toBeOnTheScreen();
});

it('shows the coach an unread count until the notification opens the thread', async () => {
  const peer = await connectPeer(server, member);
  const device = await launchSignedInApp(server, coach);
  await openTab('Chats');
  await peer.sendText('Question');
  await peer.sendText('About squats');
  await screen.findByLabelText('Chats tab, 2 unread');
  await screen.findByLabelText(/^Maya Okafor, 2 unread, .*About squats$/);

  await device.tapNotification('Maya Okafor');
  await waitUntilRead(peer);
  await pressButton('Back');

  expect(await screen.findByLabelText('Chats tab')).toBeOnTheScreen();
});

it('asks before leaving a thread with an unsent photo', async () => {
  const device = await launchSignedInApp(server, coach);
  await device.openLink(`topset://clients/${member.id}/chat`);
  await pressButton('Attach a photo');
  await pressButton('Choose from library');
  await screen.findByText('Photo attached');

  await pressButton('Back');
  await device.answerDialog('Keep editing');

  expect(screen.getByText('Photo attached')).toBeOnTheScreen();
});

it('keeps an over-long text whole and disables Send', async () => {
  await openMemberChat();

  await fillField('Message', 'x'.repeat(2001));

  expect(screen.getByText('2001 / 2000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('keeps typed text across a restart', async () => {
  const { device } = await openMemberChat();
  await fillField('Message', 'Half a thought');

  await renderApp(device, { link: 'topset://chat' });

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('recovers the text of a message that a reassignment rejected', async () => {
  const { device } = await openMemberChat();
  await device.goOffline();
  await submitMessage('See you Monday');
  await assignCoach((await server.createUser({ role: 'coach', name: 'Elena Petrova' })).id);
  await device.goOnline();
  await screen.findByText('Elena Petrova');

  await pressButton('Edit text');

  expect(await screen.findByDisplayValue('See you Monday')).toBeOnTheScreen();
  await waitUntilTextIsAbsent('Not sent');
});

it('lets a member without a coach read, but not answer, earlier messages', async () => {
  const { peer } = await openMemberChat();
  await peer.sendText('Keep pausing the first rep');
  await assignCoach(null);
  await screen.findByText('No coach assigned yet');

  await pressButton(/^Jonas Lind, /);

  await screen.findByText('Your earlier coach');
  expect(await screen.findByText('Keep pausing the first rep')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('replaces the open thread of a coach who loses the client with the access error', async () => {
  await (await connectPeer(server, member)).sendText('Private question');
  const device = await launchSignedInApp(server, coach);
  await device.openLink(`topset://clients/${member.id}/chat`);
  await screen.findByText('Your client');

  await assignCoach(null);

  expect(await screen.findByText('You don’t have access')).toBeOnTheScreen();
  await waitUntilTextIsAbsent('Maya Okafor');
});
