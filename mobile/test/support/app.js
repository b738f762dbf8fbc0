import { focusManager } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import App from '../../App';
import { registerCleanup } from './cleanups';
import { createDevice } from './device';

let runningApp = null;

/** A killed process saves nothing more, so its calls to `adapter` neither run nor settle. */
const bindToApp = (adapter, app) =>
  Object.fromEntries(
    Object.keys(adapter).map(methodName => [
      methodName,
      (...args) => (app === runningApp ? adapter[methodName](...args) : new Promise(() => {})),
    ]),
  );

/** Simulates the operating system killing the app. */
export const terminateApp = async () => {
  if (!runningApp) {
    return;
  }
  const { device, view } = runningApp;
  runningApp = null;
  view.unmount();
  device.dropConnections();
};

/** Launches the app on `device`, optionally from the deep link `link`. */
export const renderApp = async (device, { link = null } = {}) => {
  await terminateApp();
  // A new process starts in the foreground, but this singleton outlives the previous app.
  focusManager.setFocused(true);
  const app = { device };
  runningApp = app;
  registerCleanup(terminateApp);

  const { keychain, links, storage } = device.adapters;
  links.setInitialUrl(link);
  const adapters = {
    ...device.adapters,
    keychain: bindToApp(keychain, app),
    storage: bindToApp(storage, app),
  };
  app.view = render(<App adapters={adapters} />);
};

export const submitSignInForm = async ({ email, password }) => {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
};

export const signIn = async user => {
  await submitSignInForm(user);
  await waitFor(() => expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen());
};

/** Launches the app on a new device, signs `user` in and returns the device. */
export const launchSignedInApp = async (server, user) => {
  const device = await createDevice(server);
  await renderApp(device);
  await signIn(user);
  return device;
};
