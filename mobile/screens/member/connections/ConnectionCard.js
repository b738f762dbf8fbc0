import { StyleSheet } from 'react-native';

import {
  ActionButton,
  AppText,
  Column,
  IconTile,
  InlineNotice,
  Row,
  SurfaceCard,
  ToggleSwitch,
} from '../../../components';
import { useSession } from '../../../src/context/SessionContext';
import { canSync, needsReconnection } from '../../../src/domain/devices';
import { useDeviceActivity } from '../../../src/hooks/devices/useDeviceLinks';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { spacing, useThemedStyles } from '../../../src/theme';
import ConnectionBadge from './ConnectionBadge';
import ConnectionError from './ConnectionError';
import { useProviderDetails } from './providerDetails';
import SyncSummary from './SyncSummary';

const ConnectionCard = ({ link }) => {
  const styles = useThemedStyles(createStyles);
  const { connectProvider, disconnectProvider, syncProvider } = useSession().deviceManager;
  const { provider, isConfigured, status } = link;
  const { operation, error } = useDeviceActivity(provider);
  const details = useProviderDetails()[provider];
  const { name } = details;
  const isLinked = status === 'connected' || status === 'expired';

  const disconnectAction = useAsyncAction({
    action: () => disconnectProvider(provider),
    confirmation: {
      title: `Disconnect ${name}?`,
      message: 'Syncing stops. The measurements you already have stay in Topset.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    },
  });

  return (
    <SurfaceCard>
      <Row gap="md">
        <IconTile icon={details.icon} tone={isConfigured ? 'primary' : 'neutral'} />
        <Column isFlexible>
          <Row isWrapping>
            <AppText variant="section">{name}</AppText>
            <ConnectionBadge link={link} operation={operation} />
          </Row>
          <AppText variant="caption" color="textSubtle">
            {isConfigured ? details.metricsText : `Your club hasn’t set up ${name} yet.`}
          </AppText>
        </Column>
        <ToggleSwitch
          label={name}
          value={operation ? operation !== 'disconnect' : isLinked}
          isDisabled={Boolean(operation) || !(isConfigured || isLinked)}
          onChange={isOn => (isOn ? connectProvider(provider) : disconnectAction.run())}
        />
      </Row>
      {error && error.code !== 'link_expired' && (
        <ConnectionError error={error} details={details} />
      )}
      {needsReconnection(link) && (
        <>
          <InlineNotice
            tone="danger"
            icon="time-outline"
            message={`Your ${name} sign-in has expired. Reconnect to catch up on what you missed.`}
          />
          <Row>
            <SyncSummary link={link} />
            <ActionButton
              isCompact
              label="Reconnect"
              accessibilityLabel={`Reconnect ${name}`}
              isLoading={operation === 'connect'}
              onPress={() => connectProvider(provider)}
            />
          </Row>
        </>
      )}
      {canSync(link) && (
        <Row style={styles.footer}>
          <SyncSummary link={link} />
          <ActionButton
            isCompact
            variant="tonal"
            icon="sync"
            label="Sync now"
            accessibilityLabel={`Sync now: ${name}`}
            isLoading={operation === 'sync'}
            isDisabled={Boolean(operation)}
            onPress={() => syncProvider(provider)}
          />
        </Row>
      )}
    </SurfaceCard>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  });

export default ConnectionCard;
