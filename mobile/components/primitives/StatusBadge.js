import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useAppTheme } from '../../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';

const StatusBadge = ({ label, icon, tone = 'neutral' }) => {
  const { colors } = useAppTheme();
  const { content, container } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <AppIcon name={icon} size={13} color={content} />}
      <AppText variant="badge" color={content}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});

export default StatusBadge;
