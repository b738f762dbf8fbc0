import { LINK_EVENT_TYPE } from './links.js';

/** The localStorage key of the permission status. */
export const PERMISSION_KEY = 'notificationPermission';

const BANNER_DURATION_MS = 8000;

const timeoutIds = new Map();
const banners = new Map();

const cancelNotification = async id => {
  clearTimeout(timeoutIds.get(id));
  timeoutIds.delete(id);
  banners.get(id)?.remove();
  banners.delete(id);
};

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

const displayNotification = async ({ id, title, body, url }) => {
  await cancelNotification(id);
  const banner = createElement('button', {
    className: 'notification-banner',
    onclick: () => {
      cancelNotification(id);
      dispatchEvent(new CustomEvent(LINK_EVENT_TYPE, { detail: url }));
    },
  });
  banner.append(createElement('strong', { textContent: title }), body);
  banners.set(id, document.body.appendChild(banner));
  setTimeout(() => cancelNotification(id), BANNER_DURATION_MS);
};

/** Draws notifications as banners. A click arrives through the `links` stand-in. */
export const notifications = {
  getPermission: async () => ({
    status: localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
    hasExactAlarms: true,
  }),
  requestPermission: async () => localStorage.setItem(PERMISSION_KEY, 'granted'),
  openSettings: async () => {},
  openAlarmSettings: async () => {},
  displayNotification,
  scheduleNotification: async notification => {
    await cancelNotification(notification.id);
    // setTimeout fires at once when its delay exceeds 32 bits.
    const delayMs = Math.min(Date.parse(notification.dueAt) - Date.now(), 2 ** 31 - 1);
    timeoutIds.set(notification.id, setTimeout(displayNotification, delayMs, notification));
  },
  listScheduledIds: async () => [...timeoutIds.keys()],
  cancelNotification,
  cancelAllNotifications: () =>
    Promise.all([...timeoutIds.keys(), ...banners.keys()].map(cancelNotification)),
  getInitialUrl: async () => null,
  subscribe: () => () => {},
};
