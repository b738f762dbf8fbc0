import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useAppTheme, useThemedStyles } from '../../src/theme';
import Column from '../layout/Column';
import Row from '../layout/Row';
import RowGroup from '../layout/RowGroup';
import SurfaceCard from '../layout/SurfaceCard';

const FADE_DURATION_MS = 700;

const useLoopingOpacity = () => {
  const { isMotionReduced } = useAppTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const createFade = toValue =>
      Animated.timing(opacity, { toValue, duration: FADE_DURATION_MS, useNativeDriver: true });
    const animation = Animated.loop(Animated.sequence([createFade(0.55), createFade(1)]));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return opacity;
};

/**
 * A first-load placeholder: one card for each of `cardHeights`, then `rowCount` list rows.
 * `isInline` omits the screen padding.
 */
const Skeleton = ({ cardHeights = [], rowCount = 5, isInline = false }) => {
  const styles = useThemedStyles(createStyles);
  const opacity = useLoopingOpacity();
  const textLines = (
    <Column isFlexible gap="sm">
      <View style={[styles.line, styles.titleLine]} />
      <View style={[styles.line, styles.subtitleLine]} />
    </Column>
  );

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label="Loading"
      style={[styles.column, !isInline && styles.screen, { opacity }]}
    >
      {cardHeights.map((height, index) => (
        <SurfaceCard key={index} style={{ height }}>
          {textLines}
        </SurfaceCard>
      ))}
      {rowCount > 0 && (
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <Row key={index} gap="md" style={styles.row}>
              <View style={styles.tile} />
              {textLines}
            </Row>
          ))}
        </RowGroup>
      )}
    </Animated.View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    column: { gap: spacing.md },
    screen: { flex: 1, padding: spacing.lg, paddingTop: spacing.xs, overflow: 'hidden' },
    row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    tile: {
      width: sizes.iconTile,
      height: sizes.iconTile,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
    line: { borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
    titleLine: { width: '60%', height: 12 },
    subtitleLine: { width: '35%', height: 10 },
  });

export default Skeleton;
