import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useAppTheme } from '../../src/theme';
import ActionButton from '../primitives/ActionButton';
import AppIcon from '../primitives/AppIcon';
import AppText from '../primitives/AppText';

/** `action` holds `ActionButton` props. `children` follow the action. */
const EmptyState = ({ icon, tone = 'primary', title, message, action, children }) => {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors[tones[tone].container] }]}>
        <AppIcon name={icon} size={42} color={tones[tone].content} />
      </View>
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSubtle" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  iconCircle: {
    width: 92,
    height: 92,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.round,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});

export default EmptyState;
