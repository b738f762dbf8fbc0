import { chooseInitialRange, downsamplePoints } from '../../../src/domain/chartRanges';

const chooseRangeFor = dates =>
  chooseInitialRange(
    dates.map(date => ({ date: new Date(date) })),
    '2027-01-10',
  ).value;

describe('chooseInitialRange', () => {
  it('chooses three months when they hold a line', () => {
    expect(chooseRangeFor(['2026-12-01', '2027-01-05'])).toBe('3M');
  });

  it('widens until two points are visible', () => {
    expect(chooseRangeFor(['2020-01-01', '2027-01-05'])).toBe('all');
  });
});

describe('downsamplePoints', () => {
  const buildPoints = length => Array.from({ length }, (_, index) => ({ index, value: index % 7 }));

  it('keeps every one of 200 points', () => {
    expect(downsamplePoints(buildPoints(200))).toEqual(buildPoints(200));
  });

  it('reduces 1000 points to two per bucket and the ends', () => {
    expect(downsamplePoints(buildPoints(1000)).length).toBeLessThanOrEqual(202);
  });

  it.each([
    ['a record', { isRecord: true }],
    ['a peak', { value: 50 }],
    ['a dip', { value: -1 }],
  ])('keeps %s', (_title, fields) => {
    const points = buildPoints(1000);
    Object.assign(points[500], fields);

    expect(downsamplePoints(points)).toContain(points[500]);
  });
});
