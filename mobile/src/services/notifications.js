import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';

import { lightPalette } from '../theme/palettes';
import { storage } from './storage';

const CHANNEL = {
  id: 'general',
  name: 'Reminders, messages and club news',
  importance: AndroidImportance.HIGH,
};
// Android reports "denied" before the first request too, so the app records that it has asked.
const HAS_REQUESTED_KEY = 'hasRequestedNotifications';

// On Android the library renders the title and body as HTML.
const escapeText = text =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

const buildContent = async ({ id, title, body, url }) => ({
  id,
  title: escapeText(title),
  body: escapeText(body),
  data: { url },
  android: {
    channelId: await notifee.createChannel(CHANNEL),
    smallIcon: 'ic_notification',
    color: lightPalette.primary,
    // Without this style, Android truncates the body to one line.
    style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
});

/** Call it once at start-up: the library requires its background handler before any event. */
export const createNotifications = () => {
  const tapListeners = new Set();
  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
      tapListeners.forEach(listener => listener(detail.notification.data.url));
    }
  };
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    /** @returns {Promise<{status: 'granted' | 'denied' | 'undetermined', hasExactAlarms: boolean}>} */
    getPermission: async () => {
      const { authorizationStatus, android } = await notifee.getNotificationSettings();
      const hasExactAlarms = android.alarm !== AndroidNotificationSetting.DISABLED;
      if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
        return { status: 'granted', hasExactAlarms };
      }
      const hasRequested = await storage.getItem(HAS_REQUESTED_KEY);
      return { status: hasRequested ? 'denied' : 'undetermined', hasExactAlarms };
    },
    requestPermission: async () => {
      await notifee.requestPermission();
      await storage.setItem(HAS_REQUESTED_KEY, 'true');
    },
    openSettings: () => Linking.openSettings(),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    displayNotification: async notification =>
      notifee.displayNotification(await buildContent(notification)),
    scheduleNotification: async notification =>
      notifee.createTriggerNotification(await buildContent(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(notification.dueAt),
      }),
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    /** Removes the notification whether it is scheduled or displayed. */
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    /** Resolves to the URL of the notification that launched the app, or null. */
    getInitialUrl: async () =>
      (await notifee.getInitialNotification())?.notification.data.url ?? null,
    /** @param {(url: string) => void} listener Receives the URL of each tapped notification. */
    subscribe: listener => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
};
