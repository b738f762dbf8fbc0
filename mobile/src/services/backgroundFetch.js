import BackgroundFetch from 'react-native-background-fetch';

const OPTIONS = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Lets the OS run `task` in the background and, on Android, after the app has been terminated. */
export const registerBackgroundTask = task => {
  const finishTask = taskId => BackgroundFetch.finish(taskId);
  const runTask = taskId => task().finally(() => finishTask(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finishTask(taskId) : runTask(taskId),
  );
  // Rejects when the user has turned Background App Refresh off. The app then syncs when it opens.
  BackgroundFetch.configure(OPTIONS, runTask, finishTask).catch(() => {});
};
