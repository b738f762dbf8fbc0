import { EmptyState, ListRow, QueryBoundary, RecordList, StatusBadge } from '../../../components';
import { BODY_METRICS, formatMeasurement } from '../../../src/domain/progress/measurements';
import { sortNewestFirst } from '../../../src/domain/progress/ordering';
import { combineQueries } from '../../../src/hooks/combineQueries';
import { useMeasurements, useMeasurementSeries } from '../../../src/hooks/progress/useMeasurements';
import { formatDateTime } from '../../../src/utils/dates';
import MeasurementChartCard from './MeasurementChartCard';

const SKELETON = { cardHeights: [366], rowCount: 3 };

const SOURCE_BADGES = {
  manual: { label: 'Manual' },
  healthstore: { label: 'Health app', icon: 'sync' },
  fitbit: { label: 'Fitbit', icon: 'sync' },
  withings: { label: 'Withings', icon: 'sync' },
};

/** The chart and the list of one metric. */
const MeasurementHistory = ({ memberId, metric, onAdd, onEdit }) => {
  const listQuery = useMeasurements(memberId, metric);
  const seriesQuery = useMeasurementSeries(memberId, metric);
  const points = seriesQuery.data;
  const historyQuery = combineQueries([listQuery, seriesQuery], points && listQuery.data);
  const { icon, noun } = BODY_METRICS[metric];

  const renderMeasurement = measurement => (
    <ListRow
      title={formatMeasurement(metric, measurement.value)}
      subtitle={formatDateTime(measurement.takenAt)}
      trailing={<StatusBadge {...SOURCE_BADGES[measurement.source]} />}
      onPress={onEdit && (() => onEdit(measurement))}
    />
  );

  return (
    <QueryBoundary query={historyQuery} subject="measurements" skeleton={SKELETON}>
      {measurements => (
        <RecordList
          items={sortNewestFirst(measurements)}
          query={{ ...listQuery, refetch: historyQuery.refetch }}
          renderItem={renderMeasurement}
          header={points.length > 0 && <MeasurementChartCard metric={metric} points={points} />}
          emptyState={
            <EmptyState
              icon={`${icon}-outline`}
              title="Nothing measured yet"
              message={
                onAdd
                  ? `Record ${noun} to start your chart.`
                  : `The chart starts when your client records ${noun}.`
              }
              action={onAdd && { label: 'Add a measurement', icon: 'add', onPress: onAdd }}
            />
          }
        />
      )}
    </QueryBoundary>
  );
};

export default MeasurementHistory;
