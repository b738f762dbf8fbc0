import { TrendBadge, TrendCard, TrendHeader } from '../../../components';
import {
  BODY_METRICS,
  formatMeasurement,
  splitMeasurement,
} from '../../../src/domain/progress/measurements';
import { formatDateTime } from '../../../src/utils/dates';
import { formatNumber } from '../../../src/utils/numbers';

const formatAxisValue = value => formatNumber(value);

/** Shows the latest measurement above the chart or, while scrubbing, the touched one. */
const MeasurementChartCard = ({ metric, points }) => {
  const { label } = BODY_METRICS[metric];
  const formatValue = value => formatMeasurement(metric, value);

  const renderHeader = ({ scrubbedPoint, visiblePoints, range }) => {
    const { value, date } = scrubbedPoint ?? points.at(-1);
    return (
      <TrendHeader
        label={label}
        badge={<TrendBadge points={visiblePoints} range={range} formatValue={formatValue} />}
        quantity={splitMeasurement(metric, value)}
        caption={formatDateTime(date)}
      />
    );
  };

  return (
    <TrendCard
      subject={label}
      points={points}
      formatValue={formatValue}
      formatAxisValue={formatAxisValue}
      renderHeader={renderHeader}
    />
  );
};

export default MeasurementChartCard;
