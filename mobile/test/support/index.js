export { launchSignedInApp, renderApp, signIn, submitSignInForm, terminateApp } from './app';
export { createDevice } from './device';
export { setUpServer } from './server';
export {
  fillField,
  openTab,
  pressButton,
  pressElement,
  pressText,
  setSwitch,
  waitUntilTextIsAbsent,
} from './interactions';
