import { StyleSheet } from 'react-native';

import { AppText, Row, SectionHeading, SurfaceCard } from '../../../../components';
import {
  formatMetricValue,
  formatSet,
  formatShortGain,
} from '../../../../src/domain/workouts/formatting';
import { computeSetValue, findSetToBeat } from '../../../../src/domain/workouts/scoring';
import { spacing } from '../../../../src/theme';

const SUGGESTED_REP_COUNTS = [3, 5, 8];
const SUGGESTED_GAINS = { maxTime: [1, 10, 30], maxDistance: [10, 100, 500], maxReps: [1, 2, 5] };

const listSuggestions = ({ metric, best }) => {
  if (metric !== 'est1rm') {
    return SUGGESTED_GAINS[metric].map(gain => ({
      title: formatMetricValue(metric, best.value + gain),
      caption: formatShortGain(metric, gain),
    }));
  }
  return SUGGESTED_REP_COUNTS.map(reps => {
    const set = findSetToBeat(best.set, reps);
    return {
      title: formatSet(set, { isCompact: true }),
      caption: formatMetricValue(metric, computeSetValue(set)),
    };
  });
};

const WaysToBeat = ({ progress }) => (
  <>
    <SectionHeading title="Ways to beat it" />
    <Row align="stretch">
      {listSuggestions(progress).map(({ title, caption }) => (
        <SurfaceCard key={title} style={styles.card}>
          <AppText variant="section" align="center">
            {title}
          </AppText>
          <AppText variant="caption" color="textSubtle" align="center">
            {caption}
          </AppText>
        </SurfaceCard>
      ))}
    </Row>
  </>
);

const styles = StyleSheet.create({
  card: { flex: 1, gap: 0, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});

export default WaysToBeat;
