import { createFakeBrightness } from './createFakeBrightness';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeDialogs } from './createFakeDialogs';
import { createFakeFiles } from './createFakeFiles';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeHealthStore } from './createFakeHealthStore';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakeKeychain } from './createFakeKeychain';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks } from './createFakeLinks';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePermissions } from './createFakePermissions';
import { createFakeStorage } from './createFakeStorage';
import FakeDateTimePicker from './FakeDateTimePicker';

export const createFakeAdapters = overrides => ({
  brightness: createFakeBrightness(),
  clock: createFakeClock(),
  connectivity: createFakeConnectivity(),
  DateTimePicker: FakeDateTimePicker,
  dialogs: createFakeDialogs(),
  files: createFakeFiles(),
  haptics: createFakeHaptics(),
  healthStore: createFakeHealthStore(),
  imagePicker: createFakeImagePicker(),
  keychain: createFakeKeychain(),
  lifecycle: createFakeLifecycle(),
  links: createFakeLinks(),
  notifications: createFakeNotifications(),
  permissions: createFakePermissions(),
  safeAreaMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  storage: createFakeStorage(),
  ...overrides,
});
