import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, spacing, tones, useAppTheme } from '../../src/theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import PressableArea from './PressableArea';

const VARIANTS = {
  primary: { content: 'onPrimary', container: 'primary' },
  tonal: tones.primary,
  danger: tones.danger,
  onHero: { content: 'heroSurface', container: 'onHero' },
};

const ActionButton = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) => {
  const { colors } = useAppTheme();
  const { content, container } = VARIANTS[variant];
  return (
    <PressableArea
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[container] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon && <AppIcon name={icon} size={18} color={content} />}
      <AppText variant="bodyStrong" color={content} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14, gap: 6 },
  label: { fontWeight: '700' },
});

export default ActionButton;
