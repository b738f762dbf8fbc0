import { io } from 'socket.io-client';

import { ApiError } from './errors';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const HANDSHAKE_RETRY_DELAY_MS = 5000;
const MAX_RECONNECTION_DELAY_MS = 15_000;

/**
 * A session's Socket.IO connection. Socket.IO reconnects after a transport failure; this module
 * also does so after the server has rejected the handshake or closed the socket.
 */
export const createSocketClient = (serverUrl, tokenManager) => {
  let handshakeToken = null;
  let hasRefreshedToken = false;
  let retryTimeoutId = null;
  let isClosed = false;

  const socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: sendAuth => {
      handshakeToken = tokenManager.getAccessToken();
      sendAuth({ token: handshakeToken });
    },
  });

  const restartConnection = () => {
    clearTimeout(retryTimeoutId);
    if (!isClosed) {
      // Disconnecting first cancels the backoff delay of a reconnection in progress.
      socket.disconnect().connect();
    }
  };

  const scheduleRestart = () => {
    hasRefreshedToken = false;
    if (!isClosed) {
      retryTimeoutId = setTimeout(restartConnection, HANDSHAKE_RETRY_DELAY_MS);
    }
  };

  socket.on('connect', () => {
    hasRefreshedToken = false;
  });

  socket.on('connect_error', error => {
    if (error.data?.status === 401 && !hasRefreshedToken) {
      hasRefreshedToken = true;
      tokenManager.refreshAccessToken(handshakeToken).then(restartConnection, scheduleRestart);
    } else if (!socket.active) {
      scheduleRestart();
    }
  });

  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      restartConnection();
    }
  });

  const requireConnection = () => {
    if (!socket.connected) {
      throw new ApiError({ code: 'network_error', message: 'The socket is not connected' });
    }
  };

  return {
    requireConnection,
    /** For a loss of network, which Socket.IO itself detects only at its heartbeat timeout. */
    restartConnection,
    /** Connects at once, unless the socket is connected. */
    connect: () => {
      if (!socket.connected) {
        restartConnection();
      }
    },
    close: () => {
      isClosed = true;
      clearTimeout(retryTimeoutId);
      socket.disconnect();
    },
    /** `event` is a server event or `connect`. Returns a function that unsubscribes. */
    subscribe: (event, listener) => {
      socket.on(event, listener);
      return () => {
        socket.off(event, listener);
      };
    },
    /** Resolves to the server's result. Rejects with an `ApiError`, as an HTTP call does. */
    emitEvent: async (event, payload) => {
      requireConnection();
      const { result, error } = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(event, payload)
        .catch(({ message }) => ({ error: { code: 'network_error', message } }));
      // A missing acknowledgement on a connected socket indicates a half-open connection.
      const isHalfOpen = error?.code === 'network_error' && socket.connected;
      if (isHalfOpen || error?.status === 401) {
        restartConnection();
      }
      if (error) {
        throw new ApiError(error);
      }
      return result;
    },
  };
};
