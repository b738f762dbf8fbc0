import { waitFor } from '@testing-library/react-native';

import { syncNotificationsInBackground } from '../../../src/notifications/backgroundSync';
import { getSharedAuth } from '../../../src/session/sharedAuth';
import { registerCleanup } from '../../support/cleanups';
import { createDevice } from '../../support/device';
import { MINUTE_MS } from '../../support/durations';
import { setUpServer } from '../../support/server';

const PAYLOAD = { title: 'Push day', body: 'Starts soon', url: 'topset://train' };

const server = setUpServer();
let member;
let device;
let notifications;
let authStore;
let session;

const waitForSocketEvent = event =>
  new Promise(resolve => session.socket.subscribe(event, resolve));

const scheduleReminder = async () => {
  const dueAt = new Date(server.getTime() + 5 * MINUTE_MS);
  const body = { userId: member.id, dueAt, payload: PAYLOAD };
  const { id } = await server.client.post('/_test/notifications', body);
  await waitFor(() => expect(notifications.scheduled.has(id)).toBe(true));
  return id;
};

const advanceTime = minutes => server.setTime(server.getTime() + minutes * MINUTE_MS);

const waitForAcknowledgement = () =>
  waitFor(async () => expect((await session.api.get('/notifications')).items).toEqual([]));

beforeEach(async () => {
  member = await server.createUser();
  device = await createDevice(server);
  notifications = device.adapters.notifications;
  const sharedAuth = getSharedAuth(device.adapters);
  await sharedAuth.retainSession();
  registerCleanup(sharedAuth.releaseSession);
  authStore = sharedAuth.authStore;
  await authStore.getState().signIn({ email: member.email, password: member.password });
  session = authStore.getState().session;
  await waitForSocketEvent('connect');
});

it('displays and acknowledges a notification that the job emits', async () => {
  await scheduleReminder();

  await advanceTime(5);
  await server.runJobs();

  await waitForAcknowledgement();
  expect(notifications.displayed).toMatchObject([PAYLOAD]);
});

it('does not repeat a notification that the OS displayed while offline', async () => {
  await scheduleReminder();
  device.setServerReachable(false);
  await advanceTime(6);
  notifications.fireAlarms(server.getTime());

  device.setServerReachable(true);

  await waitForAcknowledgement();
  expect(notifications.displayed).toHaveLength(1);
});

it('removes a cancelled notification from the OS scheduler', async () => {
  const id = await scheduleReminder();

  await server.client.delete(`/_test/notifications/${id}`);

  await waitFor(() => expect(notifications.scheduled.size).toBe(0));
});

it('clears the OS scheduler at sign-out', async () => {
  await scheduleReminder();

  await authStore.getState().signOut();

  expect(notifications.scheduled.size).toBe(0);
});

it('keeps the running session through a background fetch', async () => {
  await syncNotificationsInBackground(device.adapters);

  expect(authStore.getState().session).toBe(session);
});

it('reconnects with a refreshed token when the server closes an expired socket', async () => {
  const expiredToken = session.tokenManager.getAccessToken();
  await advanceTime(16);

  await Promise.all([waitForSocketEvent('connect'), server.runJobs()]);

  expect(session.tokenManager.getAccessToken()).not.toBe(expiredToken);
});

it('rejects an emit with a null status when the connection is lost before the acknowledgement', async () => {
  const acknowledgement = session.socket.emitEvent('example', {});

  device.setServerReachable(false);

  await expect(acknowledgement).rejects.toMatchObject({ name: 'ApiError', status: null });
});
