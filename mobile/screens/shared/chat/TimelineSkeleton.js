import { StyleSheet, View } from 'react-native';

import { radii, spacing, useThemedStyles } from '../../../src/theme';

const BUBBLE_WIDTHS = ['70%', '55%', '62%', '40%', '74%'];

const TimelineSkeleton = () => {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible aria-busy aria-label="Loading" style={styles.column}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={[styles.bubble, index % 2 === 1 && styles.outgoing, { width }]} />
      ))}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    column: {
      flex: 1,
      justifyContent: 'flex-end',
      gap: spacing.sm,
      padding: spacing.lg,
      overflow: 'hidden',
    },
    bubble: { height: 56, borderRadius: radii.hero, backgroundColor: colors.border },
    outgoing: { alignSelf: 'flex-end', backgroundColor: colors.primaryContainer },
  });

export default TimelineSkeleton;
