import { createSerialExecutor } from '../utils/serialExecutor';

const STORAGE_NAME = 'notifications';
// iOS keeps 64 scheduled notifications per app and drops the rest.
const MAX_SCHEDULED_COUNT = 50;
// The OS scheduler rejects a time that has passed when the call reaches it.
const MIN_LEAD_TIME_MS = 2000;

/**
 * Presents each notification once, whether the OS scheduler or the server delivers it first.
 * It stores `{url, expiresAt, isHandled}` by id. A record that is not yet handled has been passed
 * to the OS scheduler.
 */
export const createNotificationPresenter = ({ notifications, clock }, userStorage) => {
  const runSerially = createSerialExecutor();

  const updateRecords = mutateRecords =>
    runSerially(async () => {
      const records = new Map(await userStorage.readValue(STORAGE_NAME));
      try {
        await mutateRecords(records);
      } finally {
        await userStorage.writeValue(STORAGE_NAME, [...records]);
      }
    });

  const hasPermission = async () => (await notifications.getPermission()).status === 'granted';

  const isInFuture = (time, marginMs = 0) => Date.parse(time) > clock.getTime() + marginMs;

  return {
    presentDueNotification: notification =>
      updateRecords(async records => {
        const { id, url, expiresAt } = notification;
        // An inexact alarm can be late. The server's copy then replaces it.
        const isStillScheduled = (await notifications.listScheduledIds()).includes(id);
        if (isStillScheduled) {
          await notifications.cancelNotification(id);
        }
        if ((isStillScheduled || !records.has(id)) && (await hasPermission())) {
          await notifications.displayNotification(notification);
        }
        records.set(id, { url, expiresAt, isHandled: true });
      }),

    /** Makes the OS scheduler hold the start of `upcoming`, which is sorted by `dueAt`. */
    reconcileSchedule: upcoming =>
      updateRecords(async records => {
        const expected = (await hasPermission())
          ? upcoming.filter(({ id }) => !records.get(id)?.isHandled).slice(0, MAX_SCHEDULED_COUNT)
          : [];
        for (const id of await notifications.listScheduledIds()) {
          if (!expected.some(notification => notification.id === id)) {
            await notifications.cancelNotification(id);
            records.delete(id);
          }
        }
        // Scheduling an id again replaces its alarm, which applies a new exact-alarm grant.
        for (const notification of expected) {
          const { id, url, dueAt, expiresAt } = notification;
          if (isInFuture(dueAt, MIN_LEAD_TIME_MS)) {
            await notifications.scheduleNotification(notification);
            records.set(id, { url, expiresAt, isHandled: false });
          }
        }
        for (const [id, { expiresAt }] of records) {
          if (!isInFuture(expiresAt)) {
            records.delete(id);
          }
        }
      }),

    /** Removes the scheduled and displayed notifications that open `url`. Needs no connection. */
    cancelNotifications: url =>
      updateRecords(async records => {
        for (const [id, record] of records) {
          if (record.url === url) {
            await notifications.cancelNotification(id);
            record.isHandled = true;
          }
        }
      }),

    clearNotifications: () =>
      runSerially(() =>
        Promise.all([
          notifications.cancelAllNotifications(),
          userStorage.removeValue(STORAGE_NAME),
        ]),
      ),
  };
};
