import { clock } from '../../src/services/clock';
import { lifecycle } from '../../src/services/lifecycle';
import { brightness } from './brightness';
import { connectivity } from './connectivity';
import DateTimePicker from './DateTimePicker';
import { dialogs } from './dialogs';
import { files } from './files';
import { haptics } from './haptics';
import { healthStore } from './healthStore';
import { imagePicker } from './imagePicker';
import { keychain } from './keychain';
import { links } from './links';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { storage } from './storage';

export const createBrowserAdapters = () => ({
  serverUrl: `http://${location.hostname}:${import.meta.env.VITE_SERVER_PORT ?? 8000}`,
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
  notifications,
  permissions,
  safeAreaMetrics: {
    frame: { x: 0, y: 0, width: innerWidth, height: innerHeight },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
  },
  storage,
});
