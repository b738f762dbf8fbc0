import { AppRegistry } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { createBrowserAdapters } from './adapters/createBrowserAdapters';

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: { adapters: createBrowserAdapters() },
  rootTag: document.getElementById('root'),
});
