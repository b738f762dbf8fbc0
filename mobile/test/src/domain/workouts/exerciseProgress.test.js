import { computeRepRecords } from '../../../../src/domain/workouts/exerciseProgress';

describe('computeRepRecords', () => {
  const { mostRepsSet, rows } = computeRepRecords([
    { logId: 'first', weightsByReps: { 5: 110, 12: 100 } },
    { logId: 'second', weightsByReps: { 5: 110, 12: 102.5, 13: 100 } },
  ]);

  it('counts sets above 12 reps for the most reps', () => {
    expect(mostRepsSet).toMatchObject({ reps: 13, weightKg: 100 });
  });

  it('lists the heaviest weight for each of 1–12 reps', () => {
    expect(rows).toHaveLength(12);
    expect(rows.filter(row => row.set).map(({ reps, set }) => [reps, set.weightKg])).toEqual([
      [5, 110],
      [12, 102.5],
    ]);
  });

  it('credits the earliest log for an equal weight', () => {
    expect(rows[4].set.logId).toBe('first');
  });
});
