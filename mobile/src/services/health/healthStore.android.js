import * as healthConnect from 'react-native-health-connect';

import { createHealthConnectStore } from './createHealthConnectStore';

export const healthStore = {
  ...createHealthConnectStore(healthConnect),
  openSettings: async () => healthConnect.openHealthConnectSettings(),
};
