import { requestTokenRefresh, revokeRefreshToken } from '../api/auth';
import { writeCredentials } from './credentials';

/** Holds one session's tokens. `onExpired` runs when the server rejects them, never on a timeout. */
export const createTokenManager = ({
  publicApi,
  keychain,
  credentials: initialCredentials,
  onExpired,
}) => {
  let credentials = initialCredentials;
  let pendingRefresh = null;
  let isStopped = false;

  /** Reports a 401 as the end of the session, and rethrows `error`. */
  const expireOnUnauthorized = error => {
    if (error.status === 401 && !isStopped) {
      onExpired();
    }
    throw error;
  };

  const rotateTokens = async () => {
    const tokens = await requestTokenRefresh(publicApi, credentials.refreshToken).catch(
      expireOnUnauthorized,
    );
    if (!isStopped) {
      const rotatedCredentials = { ...credentials, ...tokens };
      await writeCredentials(keychain, rotatedCredentials);
      credentials = rotatedCredentials;
    }
  };

  return {
    expireOnUnauthorized,
    getAccessToken: () => credentials.accessToken,
    /** Replaces `rejectedToken`. Concurrent callers share one request. */
    refreshAccessToken: async rejectedToken => {
      if (rejectedToken === credentials.accessToken) {
        pendingRefresh ??= rotateTokens().finally(() => {
          pendingRefresh = null;
        });
        await pendingRefresh;
      }
    },
    /** Ignores later responses, because the keychain may then belong to another session. */
    stop: () => {
      isStopped = true;
    },
    discardTokens: () => {
      // Sign-out must work offline. An unrevoked token expires on the server.
      revokeRefreshToken(publicApi, credentials.refreshToken).catch(() => {});
      return keychain.deleteSecret();
    },
  };
};
