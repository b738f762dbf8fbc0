import DateTimePicker from 'react-native-modal-datetime-picker';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { clock } from './clock';
import { connectivity } from './connectivity';
import { dialogs } from './dialogs';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createNotifications } from './notifications';
import { getServerUrl } from './serverUrl';
import { storage } from './storage';

export const createNativeAdapters = () => ({
  serverUrl: getServerUrl(),
  clock,
  connectivity,
  DateTimePicker,
  dialogs,
  haptics,
  keychain,
  lifecycle,
  links,
  notifications: createNotifications(),
  safeAreaMetrics: initialWindowMetrics,
  storage,
});
