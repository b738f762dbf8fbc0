import {
  describePersonalBests,
  formatMetricValue,
} from '../../../../src/domain/workouts/formatting';

const buildPersonalBest = (name, value, previousValue) => ({
  exercise: { name },
  metric: 'est1rm',
  value,
  previousValue,
});

describe('describePersonalBests', () => {
  it('writes a gain under 0.05 kg as "<0.1"', () => {
    const { message } = describePersonalBests([
      buildPersonalBest('Bench press', 110.8333, 110.825),
    ]);

    expect(message).toBe('Bench press · 110.8 kg est. 1RM (<0.1)');
  });

  it('counts several personal bests in one toast', () => {
    const personalBests = [
      buildPersonalBest('Bench press', 122.5, 120),
      buildPersonalBest('Deadlift', 170, null),
    ];

    expect(describePersonalBests(personalBests)).toEqual({
      title: '2 new personal bests!',
      message: 'Bench press · Deadlift',
    });
  });
});

describe('formatMetricValue', () => {
  it.each([
    ['est1rm', 113.75, '113.8 kg'],
    ['est1rm', 8.45, '8.5 kg'],
    ['maxTime', 3735, '1:02:15'],
    ['maxDistance', 800, '800 m'],
    ['maxDistance', 5200, '5.2 km'],
    ['maxReps', 1, '1 rep'],
  ])('writes %s %f as %s', (metric, value, expected) => {
    expect(formatMetricValue(metric, value)).toBe(expected);
  });
});
