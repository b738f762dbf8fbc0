import { createStore } from 'zustand/vanilla';

import { requestSignIn } from '../api/auth';
import { createPublicClient } from '../api/httpClient';
import { CURRENT_USER_KEY } from '../offline/queryKeys';
import { createSerialExecutor } from '../utils/serialExecutor';
import { createSession } from './createSession';
import { readCredentials, writeCredentials } from './credentials';

/** The sign-in state. `session` is null while restoring and when signed out. */
export const createAuthStore = adapters =>
  createStore((setState, getState) => {
    const publicApi = createPublicClient(adapters.serverUrl);
    const runSerially = createSerialExecutor();

    const closeSession = session => {
      session.stop();
      return session.removeLocalData();
    };

    const endSession = async ({ isSessionExpired }) => {
      const { session } = getState();
      setState({ session: null, isSessionExpired });
      if (session) {
        await closeSession(session);
      }
    };

    const openSession = credentials =>
      createSession({
        adapters,
        publicApi,
        credentials,
        onExpired: () => endSession({ isSessionExpired: true }),
      });

    const openStoredSession = async () => {
      const credentials = await readCredentials(adapters.keychain);
      if (!credentials) {
        return null;
      }
      const session = await openSession(credentials);
      // The iOS keychain outlives an uninstall. Tokens without a cached user are such leftovers.
      if (!session.queryClient.getQueryData(CURRENT_USER_KEY)) {
        await closeSession(session);
        return null;
      }
      return session;
    };

    // Sign-ins can overlap. A replaced session would keep running, even after sign-out.
    const startSessionIfSignedOut = async ({ user, accessToken, refreshToken }) => {
      if (getState().session) {
        return;
      }
      const credentials = { userId: user.id, accessToken, refreshToken };
      await writeCredentials(adapters.keychain, credentials);
      const session = await openSession(credentials);
      session.queryClient.setQueryData(CURRENT_USER_KEY, user);
      setState({ session, isSessionExpired: false });
    };

    return {
      publicApi,
      session: null,
      isRestoring: true,
      isSessionExpired: false,
      restoreSession: async () => {
        try {
          setState({ session: await openStoredSession() });
        } finally {
          setState({ isRestoring: false });
        }
      },
      /** Starts a session from the server's response to a sign-in. */
      startSession: response => runSerially(() => startSessionIfSignedOut(response)),
      signIn: async login => getState().startSession(await requestSignIn(publicApi, login)),
      signOut: () => endSession({ isSessionExpired: false }),
    };
  });
