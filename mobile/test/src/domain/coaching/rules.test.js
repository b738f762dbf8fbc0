import moment from 'moment';

import { getClientAlert } from '../../../../src/domain/coaching/clients';
import { MUSCLE_GROUPS, validateUniqueName } from '../../../../src/domain/coaching/exerciseInputs';
import { createEditorItem, PLAN_PARSERS } from '../../../../src/domain/coaching/planInputs';
import { applyLogsToWorkout, findNextWorkout } from '../../../../src/domain/coaching/schedule';
import openApi from '../../../../../backend/openapi.json';

const buildPastTime = dayCount => moment().subtract(dayCount, 'days').toISOString();

describe('applyLogsToWorkout', () => {
  const savedLog = { id: 'new', scheduledWorkoutId: 'workout' };
  const deletedLog = { id: 'old', scheduledWorkoutId: 'workout', isDeleted: true };
  const done = { status: 'done', logId: 'old' };

  it.each([
    ['a log makes a missed workout done', { status: 'missed' }, [savedLog], 'done'],
    [
      'a log leaves a cancelled workout cancelled',
      { status: 'cancelled' },
      [savedLog],
      'cancelled',
    ],
    ['a deletion restores planned within 24 hours', done, [deletedLog], 'planned'],
    [
      'a deletion restores missed after 24 hours',
      { ...done, startsAt: buildPastTime(1) },
      [deletedLog],
      'missed',
    ],
    ['a replacement log keeps the workout done', done, [deletedLog, savedLog], 'done'],
  ])('%s', (_title, fields, logs, expected) => {
    const workout = { id: 'workout', logId: null, startsAt: buildPastTime(0), ...fields };

    expect(applyLogsToWorkout(workout, logs).status).toBe(expected);
  });
});

it('selects the first planned workout from today on as the next one', () => {
  const workouts = [
    { status: 'planned', startsAt: '2027-03-09T18:00:00Z' },
    { status: 'done', startsAt: '2027-03-10T06:00:00Z' },
    { status: 'planned', startsAt: '2027-03-10T07:00:00Z' },
  ];

  expect(findNextWorkout(workouts, '2027-03-10')).toBe(workouts[2]);
});

it.each([
  ['3 missed', { missedCount: 3, planCount: 0 }],
  ['No plan', { planCount: 0 }],
  ['Not started', { lastWorkoutAt: null }],
  ['Inactive', { lastWorkoutAt: buildPastTime(8) }],
  [undefined, {}],
])('gives a client the alert %s', (expected, fields) => {
  const client = { missedCount: 0, planCount: 1, lastWorkoutAt: buildPastTime(2), ...fields };

  expect(getClientAlert(client)?.label).toBe(expected);
});

it.each([
  [0, 'Push: Add at least one exercise.'],
  [11, 'Push: A day holds up to 200 sets.'],
])('rejects a plan day of %i exercises with 20 sets each', (itemCount, expected) => {
  const item = createEditorItem({ id: 'bench', unit: 'kg_reps' }, { sets: 20, reps: 5 });

  expect(PLAN_PARSERS.days([{ title: 'Push', items: Array(itemCount).fill(item) }])).toEqual({
    error: expected,
  });
});

it('reports an archived exercise whose name differs only in case', () => {
  expect(validateUniqueName('PLANK', [{ name: 'Plank', isArchived: true }])).toEqual({
    name: '“Plank” is already in the library, archived.',
  });
});

it('offers exactly the server’s muscle groups', () => {
  expect(MUSCLE_GROUPS).toEqual(openApi.components.schemas.MuscleGroup.enum);
});
