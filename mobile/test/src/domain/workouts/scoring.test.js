import { findSetToBeat } from '../../../../src/domain/workouts/scoring';

describe('findSetToBeat', () => {
  it.each([
    [3, 112.5],
    [5, 107.5],
    [8, 97.5],
  ])('beats 105 × 5 at %i reps with %f kg', (reps, weightKg) => {
    expect(findSetToBeat({ weightKg: 105, reps: 5 }, reps)).toEqual({ weightKg, reps });
  });

  it('skips a weight that only ties', () => {
    expect(findSetToBeat({ weightKg: 100, reps: 5 }, 10).weightKg).toBe(90);
  });

  it('uses 1 kg steps when the best set is under 20 kg', () => {
    expect(findSetToBeat({ weightKg: 12, reps: 10 }, 10).weightKg).toBe(13);
  });
});
