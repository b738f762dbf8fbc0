import moment from 'moment';

export const CHART_RANGES = [
  { value: '1M', label: '1M', monthCount: 1, description: 'in a month' },
  { value: '3M', label: '3M', monthCount: 3, description: 'in 3 months' },
  { value: '6M', label: '6M', monthCount: 6, description: 'in 6 months' },
  { value: '1Y', label: '1Y', monthCount: 12, description: 'in a year' },
  { value: 'all', label: 'All', monthCount: null, description: 'overall' },
];

const MIN_VALUE_SPAN = 4;
const BUCKET_COUNT = 100;

export const filterPointsByRange = (points, { monthCount }, now) => {
  if (monthCount === null) {
    return points;
  }
  const rangeStart = moment(now).subtract(monthCount, 'months').startOf('day').toDate();
  return points.filter(point => point.date >= rangeStart);
};

/** Returns the shortest range, from three months up, that draws a line or holds the only point. */
export const chooseInitialRange = (points, now) =>
  CHART_RANGES.slice(1).find(
    range => filterPointsByRange(points, range, now).length >= Math.min(points.length, 2),
  );

/** Returns a value axis that encloses `values`, wide enough that a flat line gets distinct ticks. */
export const fitValueDomain = values => {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(MIN_VALUE_SPAN - (max - min), 0) / 2;
  return { min: Math.max(min - padding, 0), max: max + padding, nice: true };
};

/**
 * Thins a series that has more points than a phone can draw or scrub. It keeps both ends, every
 * record, and the lowest and highest point of each bucket.
 */
export const downsamplePoints = points => {
  const bucketSize = Math.ceil(points.length / BUCKET_COUNT);
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let start = 0; start < points.length; start += bucketSize) {
    const bucket = points
      .slice(start, start + bucketSize)
      .sort((left, right) => left.value - right.value);
    keptPoints.add(bucket[0]).add(bucket.at(-1));
  }
  return points.filter(point => point.isRecord || keptPoints.has(point));
};
