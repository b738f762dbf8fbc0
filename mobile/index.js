// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { syncNotificationsInBackground } from './src/notifications/backgroundSync';
import { registerBackgroundTask } from './src/services/backgroundFetch';
import { createNativeAdapters } from './src/services/createNativeAdapters';

const adapters = createNativeAdapters();
const NativeApp = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => NativeApp);
registerBackgroundTask(() => syncNotificationsInBackground(adapters));
