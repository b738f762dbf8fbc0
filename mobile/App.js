import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import AppNavigator from './navigation/AppNavigator';
import { AdaptersProvider } from './src/context/AdaptersContext';
import { AuthProvider } from './src/context/AuthContext';
import { AppThemeProvider } from './src/theme';

/** `adapters` holds every device capability; see `src/services/createNativeAdapters.js`. */
const App = ({ adapters }) => (
  <GestureHandlerRootView style={styles.root}>
    <AdaptersProvider adapters={adapters}>
      <SafeAreaProvider initialMetrics={adapters.safeAreaMetrics}>
        <AppThemeProvider>
          <AuthProvider>
            <AppNavigator />
          </AuthProvider>
        </AppThemeProvider>
      </SafeAreaProvider>
    </AdaptersProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
