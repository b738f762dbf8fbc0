import { useEffect } from 'react';

import {
  AppHeader,
  AppText,
  InlineNotice,
  QueryBoundary,
  ScreenLayout,
  ScrollContent,
  SurfaceCard,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { useDeviceLinks } from '../../../src/hooks/devices/useDeviceLinks';
import ConnectionCard from './ConnectionCard';
import { OAUTH_PROVIDERS } from './providerDetails';

const SKELETON = { cardHeights: [112, 96, 96, 96], rowCount: 0 };

const ConnectionsScreen = ({ navigation, route }) => {
  const { deviceManager } = useSession();
  const query = useDeviceLinks();
  const { provider, completionCode, errorCode } = route.params ?? {};

  useEffect(() => {
    if (Object.keys(OAUTH_PROVIDERS).includes(provider)) {
      navigation.setParams({
        provider: undefined,
        completionCode: undefined,
        errorCode: undefined,
      });
      deviceManager.completeConnection({ provider, completionCode, errorCode });
    }
  }, [provider, completionCode, errorCode, deviceManager, navigation]);

  return (
    <ScreenLayout header={<AppHeader title="Connections" />}>
      <QueryBoundary query={query} subject="your connections" skeleton={SKELETON}>
        {links => (
          <ScrollContent onRefresh={query.refetch}>
            <SurfaceCard variant="hero">
              <AppText variant="heading" color="onHero">
                Body stats, no typing
              </AppText>
              <AppText variant="caption" color="onHero">
                Connect your watch or scale. Your charts and goals update each time you open Topset.
              </AppText>
            </SurfaceCard>
            {links.map(link => (
              <ConnectionCard key={link.provider} link={link} />
            ))}
            <InlineNotice
              icon="lock-closed-outline"
              message="Topset reads these values and changes nothing. Only you and your coach can see them."
            />
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
};

export default ConnectionsScreen;
