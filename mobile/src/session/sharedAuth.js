import { createAuthStore } from './authStore';

const sharedAuthByAdapters = new WeakMap();

const createSharedAuth = adapters => {
  const authStore = createAuthStore(adapters);
  let referenceCount = 0;
  let restoration = null;

  return {
    authStore,
    /** Resolves once the stored session, if any, is running. */
    retainSession: () => {
      referenceCount += 1;
      restoration ??= authStore.getState().restoreSession();
      return restoration;
    },
    /** Stops the session when its last reference is released. */
    releaseSession: async () => {
      await Promise.allSettled([restoration]);
      referenceCount -= 1;
      if (referenceCount === 0) {
        authStore.getState().session?.stop();
        authStore.setState(authStore.getInitialState());
        restoration = null;
      }
    },
  };
};

/**
 * The sign-in state of one process. Android can mount the app while a headless task is running;
 * they share one session, because two token managers would revoke each other's refresh tokens.
 */
export const getSharedAuth = adapters => {
  if (!sharedAuthByAdapters.has(adapters)) {
    sharedAuthByAdapters.set(adapters, createSharedAuth(adapters));
  }
  return sharedAuthByAdapters.get(adapters);
};
