import { AppText, Column, StatusBadge } from '../../../components';
import { formatMetricValue, formatShortGain } from '../../../src/domain/workouts/formatting';

/** A row's trailing value, with the gain over the previous best below it. */
const ResultValue = ({ metric, result, isGainVisible = true }) => (
  <Column align="flex-end">
    <AppText variant="section">{formatMetricValue(metric, result.value)}</AppText>
    {isGainVisible && result.previousBest && (
      <StatusBadge
        tone="success"
        label={formatShortGain(metric, result.value - result.previousBest.value)}
      />
    )}
  </Column>
);

export default ResultValue;
