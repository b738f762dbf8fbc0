import {
  convertToGoal,
  convertToGoalInputs,
  validateGoal,
} from '../../../src/domain/progress/goalInputs';
import { formatGoalPercent, isGoalOverdue } from '../../../src/domain/progress/goals';
import { buildPhotoRows, formatTimeBetween } from '../../../src/domain/progress/photos';

describe('goals', () => {
  it('never shows 100% for an active goal', () => {
    expect(formatGoalPercent({ progressPct: 99.7 })).toBe('99%');
  });

  it('is not overdue on the day of its deadline', () => {
    expect(isGoalOverdue({ status: 'active', deadline: '2027-03-10' }, '2027-03-10')).toBe(false);
  });

  it.each([
    ['measurement', 80],
    ['personalBest', 70],
  ])('rejects a %s goal from 80 to %d', (type, targetValue) => {
    expect(validateGoal({ type, startValue: 80, targetValue })).toHaveProperty('targetValue');
  });

  it.each([
    ['Weight to 80 kg', 'Weight to 75 kg'],
    ['Summer', 'Summer'],
  ])('names the goal "%s" "%s" after its target changes', (title, expectedTitle) => {
    const inputs = convertToGoalInputs({
      title,
      metric: 'weightKg',
      startValue: 90,
      targetValue: 80,
    });

    expect(convertToGoal({ ...inputs, targetValue: 75 }).title).toBe(expectedTitle);
  });
});

describe('photos', () => {
  it('orders a date’s photos by pose in rows of three', () => {
    const photos = ['back', 'side', 'front', 'front'].map(pose => ({
      pose,
      takenAt: '2027-01-03T08:00:00Z',
    }));

    const poseRows = buildPhotoRows(photos).map(row => row.photos.map(({ pose }) => pose));

    expect(poseRows).toEqual([['front', 'front', 'side'], ['back']]);
  });

  it.each([
    ['2027-01-10T23:30:00Z', 'Same day'],
    ['2027-01-11T01:00:00Z', '1 day apart'],
    ['2028-03-15T08:00:00Z', '1 year, 2 months apart'],
  ])('describes the time from 10 January 2027 to %s as "%s"', (later, expected) => {
    expect(formatTimeBetween('2027-01-10T23:00:00Z', later)).toBe(expected);
  });
});
