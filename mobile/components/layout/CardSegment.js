import { StyleSheet, View } from 'react-native';

import { radii, spacing, useThemedStyles } from '../../src/theme';

/** One row's part of a card, so that a virtualized list can draw the card row by row. */
const CardSegment = ({ isFirst, isLast, children }) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    segment: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
    divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
  });

export default CardSegment;
