import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../src/hooks/useIsOnline';
import { spacing, useThemedStyles } from '../../src/theme';
import Row from '../layout/Row';
import AppIcon from '../primitives/AppIcon';
import AppText from '../primitives/AppText';

const OfflineBanner = ({ message = 'You’re offline. Showing what’s saved.' }) => {
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Row justify="center" aria-live="polite" style={styles.banner}>
      <AppIcon name="cloud-offline-outline" size={16} color="textSubtle" />
      <AppText variant="caption" color="textSubtle">
        {message}
      </AppText>
    </Row>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    banner: {
      marginBottom: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      backgroundColor: colors.surfaceMuted,
    },
  });

export default OfflineBanner;
