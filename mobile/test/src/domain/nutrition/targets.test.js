import { findNextTarget, findTargetInForce } from '../../../../src/domain/nutrition/targets';

const APRIL = { validFrom: '2027-04-01' };
const MARCH = { validFrom: '2027-03-01' };

describe('nutrition targets', () => {
  it.each([
    ['2027-02-28', null],
    ['2027-03-01', MARCH],
    ['2027-03-31', MARCH],
    ['2027-04-01', APRIL],
  ])('the target in force on %s is %j', (date, expected) => {
    expect(findTargetInForce([APRIL, MARCH], date)).toBe(expected);
  });

  it.each([
    ['2027-02-28', MARCH],
    ['2027-03-01', APRIL],
    ['2027-04-01', null],
  ])('the next target after %s is %j', (date, expected) => {
    expect(findNextTarget([APRIL, MARCH], date)).toBe(expected);
  });
});
