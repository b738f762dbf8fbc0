const KEYCHAIN_KEY = 'keychain';

export const keychain = {
  readSecret: async () => localStorage.getItem(KEYCHAIN_KEY),
  writeSecret: async secret => localStorage.setItem(KEYCHAIN_KEY, secret),
  deleteSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
};
