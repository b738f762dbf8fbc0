import { StyleSheet } from 'react-native';

import { AppText, Row, SectionHeading, SurfaceCard } from '../../../../components';
import { listSuggestions } from '../../../../src/domain/workouts/suggestions';
import { spacing } from '../../../../src/theme';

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
