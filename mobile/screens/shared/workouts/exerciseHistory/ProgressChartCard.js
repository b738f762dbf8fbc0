import { TrendBadge, TrendCard, TrendHeader } from '../../../../components';
import {
  formatMetricValue,
  formatSet,
  METRIC_FORMATS,
} from '../../../../src/domain/workouts/formatting';
import { formatDay, formatDayInline } from '../../../../src/utils/dates';
import RecordCountBadge from '../RecordCountBadge';

/** Shows the current best above the chart or, while scrubbing, the touched result. */
const ProgressChartCard = ({ progress: { exercise, metric, results, best } }) => {
  const { label, bestLabel, splitValue, formatAxisValue } = METRIC_FORMATS[metric];
  const formatValue = value => formatMetricValue(metric, value);

  const renderHeader = ({ scrubbedPoint, visiblePoints, range }) => {
    const { value, set, date } = scrubbedPoint ?? best;
    const source =
      set.weightKg > 0 ? `${formatSet(set)} · ${formatDayInline(date)}` : formatDay(date);
    return (
      <TrendHeader
        label={scrubbedPoint ? label : bestLabel}
        badge={
          scrubbedPoint ? (
            scrubbedPoint.isRecord && <RecordCountBadge />
          ) : (
            <TrendBadge
              points={visiblePoints}
              range={range}
              formatValue={formatValue}
              increaseTone="success"
            />
          )
        }
        quantity={splitValue(value)}
        caption={source}
      />
    );
  };

  return (
    <TrendCard
      subject={`${exercise.name} ${label}`}
      points={results}
      formatValue={formatValue}
      formatAxisValue={formatAxisValue}
      renderHeader={renderHeader}
    />
  );
};

export default ProgressChartCard;
