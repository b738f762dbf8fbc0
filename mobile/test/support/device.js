import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeClock } from '../fakes/createFakeClock';
import { DATE_TIME_PICKER_TEST_ID } from '../fakes/FakeDateTimePicker';
import { registerCleanup } from './cleanups';
import { startProxy } from './proxy';

/** A simulated phone for one test. Its storage and keychain outlive the app. */
export const createDevice = async server => {
  const proxy = await startProxy(server.url);
  registerCleanup(proxy.stop);
  const adapters = createFakeAdapters({
    serverUrl: proxy.url,
    clock: createFakeClock(server.getTime),
  });

  const setOnline = async isOnline => {
    proxy.setReachable(isOnline);
    await act(async () => adapters.connectivity.setOnline(isOnline));
  };

  const setForeground = async isForeground => {
    await act(async () => adapters.lifecycle.setForeground(isForeground));
  };

  const findDialog = () =>
    waitFor(() => {
      const dialog = adapters.dialogs.getOpenDialog();
      if (!dialog) {
        throw new Error('No confirmation dialog is open');
      }
      return dialog;
    });

  const findNotification = title =>
    waitFor(() => {
      const notification = adapters.notifications.displayed.find(item => item.title === title);
      if (!notification) {
        throw new Error(`No notification with the title "${title}" was displayed`);
      }
      return notification;
    });

  return {
    adapters,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    /** Cuts or restores traffic while the phone still reports a connection. */
    setServerReachable: proxy.setReachable,
    dropConnections: proxy.dropConnections,
    /** Until `restoreResponses`, requests reach the server and nothing reaches the phone. */
    discardResponses: proxy.discardResponses,
    restoreResponses: proxy.restoreResponses,
    enterBackground: () => setForeground(false),
    enterForeground: () => setForeground(true),
    /** Sets this phone's clock alone. Until then it follows the server's clock. */
    setTime: adapters.clock.setTime,
    openLink: async url => {
      await act(async () => adapters.links.receiveUrl(url));
    },
    findNotification,
    tapNotification: async title => {
      const notification = await findNotification(title);
      await act(async () => adapters.notifications.tapNotification(notification));
    },
    findDialog,
    answerDialog: async buttonLabel => {
      await findDialog();
      await act(async () => adapters.dialogs.pressButton(buttonLabel));
    },
    pickDate: async date => {
      const picker = await screen.findByTestId(DATE_TIME_PICKER_TEST_ID, {
        includeHiddenElements: true,
      });
      fireEvent(picker, 'confirm', new Date(date));
    },
  };
};
