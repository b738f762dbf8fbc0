import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../../components';
import { BODY_METRIC_OPTIONS } from '../../../src/domain/progress/measurements';
import { spacing } from '../../../src/theme';
import MeasurementHistory from './MeasurementHistory';

/** Read-only without `onAdd` and `onEdit`. */
const MeasurementSection = ({ memberId, metric, onMetricChange, onAdd, onEdit }) => (
  <>
    <View style={styles.metrics}>
      <ChipGroup
        isScrollable
        label="Measurement"
        options={BODY_METRIC_OPTIONS}
        value={metric}
        onChange={onMetricChange}
      />
    </View>
    <MeasurementHistory
      key={metric}
      memberId={memberId}
      metric={metric}
      onAdd={onAdd}
      onEdit={onEdit}
    />
  </>
);

const styles = StyleSheet.create({
  metrics: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

export default MeasurementSection;
