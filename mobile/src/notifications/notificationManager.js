import { Platform } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import { ApiError } from '../api/errors';
import {
  acknowledgeNotification,
  fetchNotifications,
  NOTIFICATION_CHANGED_EVENT,
  NOTIFICATION_DUE_EVENT,
  registerPushToken,
} from '../api/notifications';
import { createSerialExecutor } from '../utils/serialExecutor';
import { createNotificationPresenter } from './notificationPresenter';

const INSTALLATION_ID_KEY = 'installationId';

/** With no push vendor to issue a token, a random id identifies the installation. */
const getInstallationId = async storage => {
  const installationId = (await storage.getItem(INSTALLATION_ID_KEY)) ?? generateUuid();
  await storage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
};

// The server keeps a notification until it is acknowledged, so the next sync repairs a failed call.
const ignoreApiError = error => {
  if (!(error instanceof ApiError)) {
    throw error;
  }
};

/** Receives one session's notifications from the socket and over HTTP, and acknowledges them. */
export const createNotificationManager = ({ adapters, api, socket, userStorage }) => {
  const presenter = createNotificationPresenter(adapters, userStorage);
  // Syncs run serially, so that an older response never replaces a newer schedule.
  const runSerially = createSerialExecutor();
  const suppressedUrls = new Set();
  let isTokenRegistered = false;
  let isStopped = false;

  const receiveNotification = async notification => {
    if (!suppressedUrls.has(notification.url)) {
      await presenter.presentDueNotification(notification);
    }
    await acknowledgeNotification(api, notification.id).catch(ignoreApiError);
  };

  const registerTokenOnce = async () => {
    if (!isTokenRegistered) {
      const token = await getInstallationId(adapters.storage);
      await registerPushToken(api, { token, platform: Platform.OS });
      isTokenRegistered = true;
    }
  };

  const runSync = async () => {
    const items = await fetchNotifications(api);
    if (!isStopped) {
      await Promise.all([
        // Due items go first: reconciling would discard the record of one whose alarm is late.
        ...items.filter(item => item.isDue).map(receiveNotification),
        presenter.reconcileSchedule(items.filter(item => !item.isDue)),
        registerTokenOnce().catch(ignoreApiError),
      ]);
    }
  };

  const syncNotifications = () => runSerially(runSync).catch(ignoreApiError);

  const unsubscribeCallbacks = [
    socket.subscribe('connect', syncNotifications),
    socket.subscribe(NOTIFICATION_CHANGED_EVENT, syncNotifications),
    socket.subscribe(NOTIFICATION_DUE_EVENT, receiveNotification),
  ];

  return {
    /** Displays due notifications and schedules upcoming ones. Offline, it does nothing. */
    syncNotifications,
    cancelNotifications: presenter.cancelNotifications,
    /** Removes the notifications that open `url`, and displays none until the returned function is called. */
    suppressNotifications: url => {
      suppressedUrls.add(url);
      presenter.cancelNotifications(url);
      return () => {
        suppressedUrls.delete(url);
      };
    },
    clearNotifications: presenter.clearNotifications,
    stop: () => {
      isStopped = true;
      unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
    },
  };
};
