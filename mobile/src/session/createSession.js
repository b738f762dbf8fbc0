import { focusManager, onlineManager } from '@tanstack/react-query';

import { createAuthorizedClient } from '../api/httpClient';
import { createSocketClient } from '../api/socketClient';
import { createDeviceManager } from '../devices/deviceManager';
import { createNotificationManager } from '../notifications/notificationManager';
import { startChatSync } from '../offline/chat/chatSync';
import { createImageCache } from '../offline/images/imageCache';
import { createQueuedImages } from '../offline/images/queuedImages';
import { createQueryClient } from '../offline/queryClient';
import {
  persistQueries,
  removePersistedQueries,
  restoreQueries,
} from '../offline/queryPersistence';
import { createUserStorage } from '../offline/userStorage';
import { createPersistedDraftStore } from '../offline/workouts/draftStore';
import { WRITE_HANDLERS } from '../offline/writeHandlers';
import { createWriteQueue } from '../offline/writeQueue';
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

  const resumeUpdates = () => {
    socket.connect();
    notificationManager.syncNotifications();
  };

  const unsubscribeCallbacks = [
    persistQueries(queryClient, userStorage),
    startChatSync({ queryClient, queuedImages, socket, writeQueue }),
    onlineManager.subscribe(writeQueue.flushEntries),
    focusManager.subscribe(writeQueue.flushEntries),
    socket.subscribe('connect', writeQueue.flushEntries),
    onlineManager.subscribe(isOnline => (isOnline ? resumeUpdates() : socket.restartConnection())),
    focusManager.subscribe(isFocused => isFocused && resumeUpdates()),
  ];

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
      writeQueue.stop();
      notificationManager.stop();
      socket.close();
      unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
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

  writeQueue.start();
  resumeUpdates();
  return session;
};
