import { getSharedAuth } from '../session/sharedAuth';

/** The task of a background fetch. It works with or without a mounted app. */
export const syncNotificationsInBackground = async adapters => {
  const { authStore, retainSession, releaseSession } = getSharedAuth(adapters);
  try {
    await retainSession();
    await authStore.getState().session?.notificationManager.syncNotifications();
  } finally {
    await releaseSession();
  }
};
