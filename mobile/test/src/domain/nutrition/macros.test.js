import cases from '../../../../../test-cases/kcal.json';
import { resolveKcal } from '../../../../src/domain/nutrition/macros';

// The server's test suite runs the same cases.
describe('resolveKcal', () => {
  it.each(cases)('$title', ({ input, expected }) => {
    expect(resolveKcal(input)).toEqual(expected);
  });
});
