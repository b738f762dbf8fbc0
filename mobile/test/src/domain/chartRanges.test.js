import { chooseInitialRange } from '../../../src/domain/chartRanges';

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
