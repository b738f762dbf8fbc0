import { StatusBar, StyleSheet, View } from 'react-native';

import { BrandMark } from '../components';
import { useAuth } from '../src/context/AuthContext';
import { SessionProvider, useSession } from '../src/context/SessionContext';
import { useCurrentUser } from '../src/hooks/useCurrentUser';
import { useAppTheme, useThemedStyles } from '../src/theme';
import { AUTH_ROUTES } from './authRoutes';
import { COACH_ROUTES } from './coachRoutes';
import { MEMBER_ROUTES } from './memberRoutes';
import NavigationRoot from './NavigationRoot';
import { STAFF_ROUTES } from './staffRoutes';
import { usePendingLink } from './usePendingLink';

const ROUTES_BY_ROLE = { member: MEMBER_ROUTES, coach: COACH_ROUTES, staff: STAFF_ROUTES };

const RoleNavigation = ({ pendingLink }) => {
  const { queryClient } = useSession();
  const { role } = useCurrentUser();
  // Tabs and lower stack screens stay mounted, so returning to one does not refetch by itself.
  const refetchStaleQueries = () =>
    queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  return (
    <NavigationRoot
      routes={ROUTES_BY_ROLE[role]}
      pendingLink={pendingLink}
      onNavigate={refetchStaleQueries}
    />
  );
};

const AppNavigator = () => {
  const styles = useThemedStyles(createStyles);
  const { isDark } = useAppTheme();
  const { session, isRestoring } = useAuth();
  const pendingLink = usePendingLink();

  return (
    <View style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isRestoring && (
        <View style={styles.splash}>
          <BrandMark size={96} />
        </View>
      )}
      {!isRestoring && !session && (
        <NavigationRoot routes={AUTH_ROUTES} pendingLink={pendingLink} />
      )}
      {!isRestoring && session && (
        <SessionProvider key={session.userId} session={session}>
          <RoleNavigation pendingLink={pendingLink} />
        </SessionProvider>
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background },
    splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  });

export default AppNavigator;
