import { focusManager, onlineManager } from '@tanstack/react-query';

import { startChatSync } from '../offline/chat/chatSync';
import { persistQueries } from '../offline/queryPersistence';

/** Keeps `session` in sync with the server and with storage until the returned function is called. */
export const startSessionSync = session => {
  const { notificationManager, queryClient, socket, userStorage, writeQueue } = session;

  const resumeUpdates = () => {
    socket.connect();
    notificationManager.syncNotifications();
  };

  const unsubscribeCallbacks = [
    persistQueries(queryClient, userStorage),
    startChatSync(session),
    onlineManager.subscribe(writeQueue.flushEntries),
    focusManager.subscribe(writeQueue.flushEntries),
    socket.subscribe('connect', writeQueue.flushEntries),
    onlineManager.subscribe(isOnline => (isOnline ? resumeUpdates() : socket.restartConnection())),
    focusManager.subscribe(isFocused => isFocused && resumeUpdates()),
  ];
  writeQueue.start();
  resumeUpdates();

  return () => {
    writeQueue.stop();
    notificationManager.stop();
    socket.close();
    unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
  };
};
