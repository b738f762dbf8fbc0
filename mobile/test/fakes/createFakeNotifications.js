import { createEmitter } from './createEmitter';

/** The permission starts as granted. `displayed` logs every display, so a duplicate appears twice. */
export const createFakeNotifications = () => {
  const { subscribe, emit } = createEmitter();
  const permission = { status: 'granted', hasExactAlarms: true };
  const scheduled = new Map();
  const displayed = [];
  let initialUrl = null;

  return {
    getPermission: async () => ({ ...permission }),
    requestPermission: jest.fn(async () => {
      permission.status = 'granted';
    }),
    openSettings: jest.fn(async () => {}),
    openAlarmSettings: jest.fn(async () => {}),
    displayNotification: async notification => displayed.push(notification),
    scheduleNotification: async notification => scheduled.set(notification.id, notification),
    listScheduledIds: async () => [...scheduled.keys()],
    cancelNotification: async id => scheduled.delete(id),
    cancelAllNotifications: async () => scheduled.clear(),
    getInitialUrl: async () => initialUrl,
    subscribe,

    displayed,
    scheduled,
    setPermission: changes => Object.assign(permission, changes),
    /** Makes the next launch a tap on a notification with `url`. */
    setInitialUrl: url => {
      initialUrl = url;
    },
    tapNotification: ({ url }) => emit(url),
    /** Fires the alarms that are due at `time`, in epoch milliseconds. */
    fireAlarms: time => {
      for (const notification of scheduled.values()) {
        if (Date.parse(notification.dueAt) <= time) {
          scheduled.delete(notification.id);
          displayed.push(notification);
        }
      }
    },
  };
};
