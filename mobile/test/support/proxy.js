import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';

/** Starts a loopback TCP proxy to `targetUrl` that can cut HTTP and WebSocket traffic alike. */
export const startProxy = async targetUrl => {
  const { hostname, port } = new URL(targetUrl);
  const clientSockets = new Set();
  let isReachable = true;
  let isDiscardingResponses = false;

  const listener = createServer({ noDelay: true }, clientSocket => {
    if (!isReachable) {
      clientSocket.resetAndDestroy();
      return;
    }
    clientSockets.add(clientSocket);
    const serverSocket = connect({ host: hostname, port, noDelay: true });
    const responseFilter = new Transform({
      transform: (chunk, _encoding, callback) =>
        callback(null, isDiscardingResponses ? undefined : chunk),
    });
    pipeline(clientSocket, serverSocket, responseFilter, clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => clientSockets.forEach(socket => socket.destroy());

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    dropConnections,
    setReachable: value => {
      isReachable = value;
      if (!isReachable) {
        dropConnections();
      }
    },
    discardResponses: () => {
      isDiscardingResponses = true;
    },
    /** Also drops the open connections, whose streams are incomplete. */
    restoreResponses: () => {
      dropConnections();
      isDiscardingResponses = false;
    },
    stop: async () => {
      dropConnections();
      await once(listener.close(), 'close');
    },
  };
};
