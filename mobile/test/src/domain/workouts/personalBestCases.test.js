import cases from '../../../../../test-cases/personal-bests.json';
import { computeExerciseProgress } from '../../../../src/domain/workouts/exerciseProgress';
import { detectPersonalBest } from '../../../../src/domain/workouts/personalBests';
import { mergeSeriesPoints } from '../../../../src/domain/workouts/series';

const EXERCISE_ID = 'exercise';

const buildLog = ({ action, log, startedAt, sets = [] }) => ({
  id: log,
  startedAt,
  isDeleted: action === 'delete',
  sets: sets.map((set, setIndex) => ({ ...set, id: setIndex, exerciseId: EXERCISE_ID })),
});

const identifyResult = ({ logId, set }) => ({ log: logId, setIndex: set.setId });

it.each(cases)('$name', ({ unit, steps, expected }) => {
  const exercise = { id: EXERCISE_ID, unit };
  let points = [];
  const computeProgress = () =>
    points.length > 0
      ? computeExerciseProgress(exercise, points)
      : { personalBest: null, results: [] };

  for (const step of steps) {
    const log = buildLog(step);
    const detected = detectPersonalBest(exercise, log.sets, computeProgress().personalBest);
    expect(detected && { value: detected.value, previousValue: detected.previousValue }).toEqual(
      step.expectedNewPersonalBest ?? null,
    );
    points = mergeSeriesPoints(points, [log], EXERCISE_ID);
  }

  const { personalBest, results } = computeProgress();
  expect({
    personalBest: personalBest && { ...identifyResult(personalBest), value: personalBest.value },
    chart: results.map(result => ({ ...identifyResult(result), isRecord: result.isRecord })),
  }).toEqual(expected);
});
