import { createAuthorizedClient } from '../api/httpClient';
import { createSocketClient } from '../api/socketClient';
import { createDeviceManager } from '../devices/deviceManager';
import { createNotificationManager } from '../notifications/notificationManager';
import { createImageCache } from '../offline/images/imageCache';
import { createQueuedImages } from '../offline/images/queuedImages';
import { createQueryClient } from '../offline/queryClient';
import { removePersistedQueries, restoreQueries } from '../offline/queryPersistence';
import { createUserStorage } from '../offline/userStorage';
import { createPersistedDraftStore } from '../offline/workouts/draftStore';
import { WRITE_HANDLERS } from '../offline/writeHandlers';
import { createWriteQueue } from '../offline/writeQueue';
import { startSessionSync } from './sessionSync';
import { createTokenManager } from './tokenManager';

/** Creates and starts everything that belongs to one signed-in user. It makes no request that it waits for. */
export const createSession = async ({ adapters, publicApi, credentials, onExpired }) => {
  const { userId } = credentials;
  const userStorage = createUserStorage(adapters.storage, userId);
  const queryClient = createQueryClient();
  const tokenManager = createTokenManager({
    publicApi,
    keychain: adapters.keychain,
    credentials,
    onExpired,
  });
  const api = createAuthorizedClient(adapters.serverUrl, tokenManager);
  const imageCache = createImageCache({ api, files: adapters.files, userId });
  const queuedImages = createQueuedImages({ files: adapters.files, userId });
  const [writeQueue, draftStore] = await Promise.all([
    createWriteQueue({
      userStorage,
      sendEntry: ({ type, payload }) => WRITE_HANDLERS[type](payload, session),
    }),
    createPersistedDraftStore(userStorage),
    restoreQueries(queryClient, userStorage),
  ]);

  const socket = createSocketClient(adapters.serverUrl, tokenManager);
  const notificationManager = createNotificationManager({ adapters, api, socket, userStorage });

  const session = {
    userId,
    adapters,
    api,
    socket,
    notificationManager,
    tokenManager,
    userStorage,
    queryClient,
    writeQueue,
    draftStore,
    imageCache,
    queuedImages,
    deviceManager: createDeviceManager({ adapters, api, queryClient, userId, userStorage }),
    /** Ends background activity and keeps all stored data. */
    stop: () => {
      stopSync();
      tokenManager.stop();
    },
    /** Removes the tokens and cached data. The write queue and workout draft await the next sign-in. */
    removeLocalData: () =>
      Promise.all([
        tokenManager.discardTokens(),
        removePersistedQueries(userStorage),
        notificationManager.clearNotifications(),
        imageCache.clearImages(),
      ]),
  };

  const stopSync = startSessionSync(session);
  return session;
};
