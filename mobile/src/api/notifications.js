import { fetchAllPages } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The socket event that carries a due `NotificationOutput`. */
export const NOTIFICATION_DUE_EVENT = 'notification:due';

/** The socket event that follows the scheduling or cancellation of a notification. */
export const NOTIFICATION_CHANGED_EVENT = 'notification:changed';

/** @returns {Promise<Schemas['NotificationOutput'][]>} */
export const fetchNotifications = api => fetchAllPages(api, '/notifications');

export const acknowledgeNotification = (api, notificationId) =>
  api.post(`/notifications/${notificationId}/acknowledge`);

/** @param {Schemas['PushTokenInput']} body */
export const registerPushToken = (api, body) => api.post('/push-tokens', body);
