import DateTimePicker from 'react-native-modal-datetime-picker';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { brightness } from './brightness';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { dialogs } from './dialogs';
import { files } from './files';
import { haptics } from './haptics';
import { healthStore } from './health/healthStore';
import { imagePicker } from './imagePicker';
import { keychain } from './keychain';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { getServerUrl } from './serverUrl';
import { storage } from './storage';

export const createNativeAdapters = () => ({
  serverUrl: getServerUrl(),
  brightness,
  clock,
  connectivity,
  DateTimePicker,
  dialogs,
  files,
  haptics,
  healthStore,
  imagePicker,
  keychain,
  lifecycle,
  links,
  notifications: createNotifications(),
  permissions,
  safeAreaMetrics: initialWindowMetrics,
  storage,
});
