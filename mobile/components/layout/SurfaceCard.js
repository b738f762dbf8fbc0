import { StyleSheet, View } from 'react-native';

import { radii, spacing, useThemedStyles } from '../../src/theme';
import PressableArea from '../primitives/PressableArea';

/** `variant` is `plain` or `hero`. With `onPress`, the whole card is a button named `label`. */
const SurfaceCard = ({ variant = 'plain', label, onPress, style, children }) => {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles[variant], style];
  return onPress ? (
    <PressableArea label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </PressableArea>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    plain: {
      gap: spacing.md,
      padding: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    hero: {
      gap: spacing.xs,
      padding: 20,
      borderRadius: radii.hero,
      backgroundColor: colors.heroSurface,
    },
  });

export default SurfaceCard;
