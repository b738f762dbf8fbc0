import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

export const permissions = {
  /** Resolves to false if the user has refused. The image picker reports a missing camera. */
  requestCamera: async () =>
    ![RESULTS.DENIED, RESULTS.BLOCKED].includes(await request(CAMERA_PERMISSION)),
  openSettings: () => openSettings(),
};
