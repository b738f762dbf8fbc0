import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { ToastQueueProvider } from '../src/context/ToastQueueContext';
import { useAppTheme } from '../src/theme';
import AppStack from './AppStack';
import { resolveDeepLink } from './deepLinks';

const createNavigationTheme = (colors, isDark) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.textPrimary,
    border: colors.border,
    notification: colors.primary,
  },
});

/** The navigation container of one set of `routes`. It opens `pendingLink` if a route has its path. */
const NavigationRoot = ({ routes, pendingLink: { url, clearLink }, onNavigate }) => {
  const { colors, isDark } = useAppTheme();
  const theme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const action = isReady && url && resolveDeepLink(url, routes);
    if (action) {
      navigationRef.dispatch(action);
      clearLink();
    }
  }, [isReady, url, routes, navigationRef, clearLink]);

  return (
    <ToastQueueProvider>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        onReady={() => setIsReady(true)}
        onStateChange={onNavigate}
      >
        <AppStack routes={routes} />
      </NavigationContainer>
    </ToastQueueProvider>
  );
};

export default NavigationRoot;
