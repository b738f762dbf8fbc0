import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeDialogs } from './createFakeDialogs';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeKeychain } from './createFakeKeychain';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks } from './createFakeLinks';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakeStorage } from './createFakeStorage';
import FakeDateTimePicker from './FakeDateTimePicker';

export const createFakeAdapters = overrides => ({
  clock: createFakeClock(),
  connectivity: createFakeConnectivity(),
  DateTimePicker: FakeDateTimePicker,
  dialogs: createFakeDialogs(),
  haptics: createFakeHaptics(),
  keychain: createFakeKeychain(),
  lifecycle: createFakeLifecycle(),
  links: createFakeLinks(),
  notifications: createFakeNotifications(),
  safeAreaMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  storage: createFakeStorage(),
  ...overrides,
});
