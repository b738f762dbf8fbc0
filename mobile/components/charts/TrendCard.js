import moment from 'moment';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  CHART_RANGES,
  chooseInitialRange,
  downsamplePoints,
  filterPointsByRange,
} from '../../src/domain/chartRanges';
import { formatFullDate } from '../../src/utils/dates';
import { formatCount } from '../../src/utils/numbers';
import Column from '../layout/Column';
import SurfaceCard from '../layout/SurfaceCard';
import AppText from '../primitives/AppText';
import SegmentedControl from '../primitives/SegmentedControl';
import TrendChart from './TrendChart';

const summarizePoints = (subject, points, formatValue) => {
  const describePoint = point => `${formatValue(point.value)} on ${formatFullDate(point.date)}`;
  const pointCount = formatCount(points.length, 'point');
  return `${subject} chart, ${pointCount}, from ${describePoint(points[0])} to ${describePoint(points.at(-1))}`;
};

/**
 * A `TrendChart` with a range selector. `renderHeader({scrubbedPoint, visiblePoints, range})` draws
 * the figures above it; `range.description` reads like "in 3 months".
 */
const TrendCard = ({ subject, points, formatValue, formatAxisValue, renderHeader }) => {
  const [rangeValue, setRangeValue] = useState(() => chooseInitialRange(points, moment()).value);
  const [scrubbedPoint, setScrubbedPoint] = useState(null);
  const range = CHART_RANGES.find(({ value }) => value === rangeValue);
  const visiblePoints = useMemo(
    () => filterPointsByRange(points, range, moment()),
    [points, range],
  );
  const drawnPoints = useMemo(() => downsamplePoints(visiblePoints), [visiblePoints]);

  return (
    <SurfaceCard>
      {renderHeader({ scrubbedPoint, visiblePoints, range })}
      {visiblePoints.length > 0 ? (
        <TrendChart
          points={drawnPoints}
          summary={summarizePoints(subject, visiblePoints, formatValue)}
          formatAxisValue={formatAxisValue}
          onScrub={setScrubbedPoint}
        />
      ) : (
        <Column style={styles.emptyRange}>
          <AppText color="textSubtle" align="center">
            Nothing in this period. Try a longer one.
          </AppText>
        </Column>
      )}
      {points.length === 1 && (
        <AppText variant="caption" color="textSubtle" align="center">
          The trend line starts with the next entry.
        </AppText>
      )}
      <SegmentedControl options={CHART_RANGES} value={rangeValue} onChange={setRangeValue} />
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  emptyRange: { height: 164, justifyContent: 'center' },
});

export default TrendCard;
