import moment from 'moment';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { fitValueDomain } from '../../src/domain/chartRanges';
import { spacing, useAppTheme } from '../../src/theme';

const CHART_HEIGHT = 180;
const MAX_DOTTED_POINT_COUNT = 40;
const MAX_DAY_LABEL_SPAN_DAYS = 300;

/**
 * A line over a proportional time axis. `points` is a non-empty, chronological list of
 * `{date: Date, value, isRecord?}`. `onScrub` receives the touched point, then null on release.
 * `summary` is read by screen readers. Memoized, so keep its props referentially stable.
 */
const TrendChart = ({ points, summary, formatAxisValue, onScrub }) => {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const isDense = points.length > MAX_DOTTED_POINT_COUNT;
  const spanDays = moment(points.at(-1).date).diff(points[0].date, 'days');
  const dateFormat = spanDays > MAX_DAY_LABEL_SPAN_DAYS ? 'MMM YYYY' : 'D MMM';

  const renderDot = ({ x, y, dataIndex }) => {
    const { isRecord } = points[dataIndex];
    if (isDense && !isRecord) {
      return null;
    }
    return (
      <Circle
        cx={x}
        cy={y}
        r={isRecord && !isDense ? 6 : 4}
        fill={isRecord ? colors.personalBestMarker : colors.primary}
        stroke={colors.surface}
        strokeWidth={isDense ? 1 : 2}
      />
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <LineChart
          data={points}
          xKey="date"
          series={[{ yKey: 'value', color: colors.primary, strokeWidth: isDense ? 1.5 : 2.5 }]}
          width={width}
          height={CHART_HEIGHT}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.border,
            axis: colors.border,
            text: colors.textSubtle,
            mutedText: colors.textSubtle,
            typography: { axisLabelSize: 11 },
          }}
          area
          areaFill={{ fromOpacity: 0.18, toOpacity: 0.02 }}
          showHorizontalGridLines
          legend={false}
          tooltip={false}
          crosshair={{ color: colors.textSubtle, strokeDasharray: [3, 3] }}
          activeDot={{ radius: 6, fill: colors.surface, stroke: colors.primary, strokeWidth: 3 }}
          renderDot={renderDot}
          yDomain={fitValueDomain(points.map(point => point.value))}
          formatYLabel={formatAxisValue}
          formatXLabel={date => moment(date).format(dateFormat)}
          labelStrategy="skip"
          labelMinGap={spacing.xl}
          interaction={{
            mode: 'scrub',
            selectionPersistence: 'whileActive',
            onSelect: ({ index }) => onScrub(points[index]),
            onDeselect: () => onScrub(null),
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margins cancel the chart's built-in padding, aligning the plot with the card's text.
  chart: { height: CHART_HEIGHT, marginHorizontal: -10, marginVertical: -spacing.sm },
});

export default memo(TrendChart);
