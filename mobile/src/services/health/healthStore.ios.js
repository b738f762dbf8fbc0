import * as healthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { createHealthKitStore } from './createHealthKitStore';

export const healthStore = {
  ...createHealthKitStore(healthKit),
  openSettings: () => Linking.openURL('x-apple-health://'),
};
