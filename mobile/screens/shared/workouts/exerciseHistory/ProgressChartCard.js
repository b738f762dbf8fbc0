import { StyleSheet } from 'react-native';

import { AppText, Column, Quantity, Row, StatusBadge, TrendCard } from '../../../../components';
import {
  formatMetricValue,
  formatSet,
  METRIC_FORMATS,
} from '../../../../src/domain/workouts/formatting';
import { formatDay, formatDayInline } from '../../../../src/utils/dates';
import RecordCountBadge from '../RecordCountBadge';

const MIN_DISPLAYED_CHANGE = 0.05;

const TrendBadge = ({ metric, results, range }) => {
  const change = results.length > 1 ? results.at(-1).value - results[0].value : 0;
  if (Math.abs(change) < MIN_DISPLAYED_CHANGE) {
    return null;
  }
  const amount = `${formatMetricValue(metric, Math.abs(change))} ${range.description}`;
  return change > 0 ? (
    <StatusBadge tone="success" icon="trending-up" label={`+${amount}`} />
  ) : (
    <StatusBadge icon="trending-down" label={`−${amount}`} />
  );
};

/** Shows the current best above the chart or, while scrubbing, the touched result. */
const ProgressChartCard = ({ progress: { exercise, metric, results, best } }) => {
  const { label, bestLabel, splitValue, formatAxisValue } = METRIC_FORMATS[metric];

  const renderHeader = ({ scrubbedPoint, visiblePoints, range }) => {
    const { value, set, date } = scrubbedPoint ?? best;
    const source =
      set.weightKg > 0 ? `${formatSet(set)} · ${formatDayInline(date)}` : formatDay(date);
    return (
      <Column>
        <Row style={styles.labelRow}>
          <Column isFlexible>
            <AppText variant="label" color="textSubtle">
              {scrubbedPoint ? label : bestLabel}
            </AppText>
          </Column>
          {scrubbedPoint ? (
            scrubbedPoint.isRecord && <RecordCountBadge />
          ) : (
            <TrendBadge metric={metric} results={visiblePoints} range={range} />
          )}
        </Row>
        <Quantity {...splitValue(value)} />
        <AppText variant="caption" color="textSubtle">
          {source}
        </AppText>
      </Column>
    );
  };

  return (
    <TrendCard
      subject={`${exercise.name} ${label}`}
      points={results}
      formatValue={value => formatMetricValue(metric, value)}
      formatAxisValue={formatAxisValue}
      renderHeader={renderHeader}
    />
  );
};

const styles = StyleSheet.create({
  // A constant height keeps the chart still while scrubbing changes the label and badge.
  labelRow: { minHeight: 30 },
});

export default ProgressChartCard;
