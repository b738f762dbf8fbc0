import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.topset.credentials';
const ACCOUNT = 'topset';

export const keychain = {
  readSecret: async () => {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  writeSecret: secret =>
    setGenericPassword(ACCOUNT, secret, {
      service: SERVICE,
      // Background work can read the secret while the phone is locked; no other device can restore it.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteSecret: () => resetGenericPassword({ service: SERVICE }),
};
