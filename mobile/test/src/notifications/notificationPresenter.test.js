import { createNotificationPresenter } from '../../../src/notifications/notificationPresenter';
import { createUserStorage } from '../../../src/offline/userStorage';
import { createFakeAdapters } from '../../fakes/createFakeAdapters';
import { HOUR_MS } from '../../support/durations';

let adapters;
let notifications;
let presenter;

const createPresenter = () =>
  createNotificationPresenter(adapters, createUserStorage(adapters.storage, 'user-1'));

const buildNotification = dueInHours => ({
  id: `notification-${dueInHours}`,
  url: `topset://schedule/${dueInHours}`,
  dueAt: new Date(Date.now() + dueInHours * HOUR_MS).toISOString(),
  expiresAt: new Date(Date.now() + 100 * HOUR_MS).toISOString(),
});

const reminder = buildNotification(1);

beforeEach(() => {
  adapters = createFakeAdapters();
  notifications = adapters.notifications;
  presenter = createPresenter();
});

it('displays concurrent copies of a notification once', async () => {
  await Promise.all([reminder, reminder].map(presenter.presentDueNotification));

  expect(notifications.displayed).toEqual([reminder]);
});

it('does not display a notification again after a restart', async () => {
  await presenter.presentDueNotification(reminder);

  await createPresenter().presentDueNotification(reminder);

  expect(notifications.displayed).toEqual([reminder]);
});

it('replaces a late alarm with the emitted notification', async () => {
  await presenter.reconcileSchedule([reminder]);

  await presenter.presentDueNotification(reminder);

  expect(notifications.displayed).toEqual([reminder]);
  expect(notifications.scheduled.size).toBe(0);
});

it('schedules only the earliest 50 notifications', async () => {
  const upcoming = Array.from({ length: 51 }, (_, index) => buildNotification(index + 1));
  await presenter.reconcileSchedule(upcoming.slice(1));

  await presenter.reconcileSchedule(upcoming);

  expect(new Set(notifications.scheduled.values())).toEqual(new Set(upcoming.slice(0, 50)));
});

it('does not schedule a time that has passed on the phone', async () => {
  await presenter.reconcileSchedule([buildNotification(-1)]);

  expect(notifications.scheduled.size).toBe(0);
});

it('keeps a local cancellation while the server still has the notification', async () => {
  const otherReminder = buildNotification(2);
  await presenter.reconcileSchedule([reminder, otherReminder]);

  await presenter.cancelNotifications(reminder.url);
  await presenter.reconcileSchedule([reminder, otherReminder]);
  await presenter.presentDueNotification(reminder);

  expect([...notifications.scheduled.values()]).toEqual([otherReminder]);
  expect(notifications.displayed).toEqual([]);
});

it('neither schedules nor displays without the permission', async () => {
  notifications.setPermission({ status: 'denied' });

  await presenter.reconcileSchedule([buildNotification(2)]);
  await presenter.presentDueNotification(reminder);

  expect([...notifications.scheduled.values(), ...notifications.displayed]).toEqual([]);
});
