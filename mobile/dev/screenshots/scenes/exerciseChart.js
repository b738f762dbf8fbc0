import { buildStateScenes, groupScenes } from '../sceneBuilders.js';

const DAY_MS = 86_400_000;

const buildPoint = (index, pointCount) => {
  const weightKg =
    2.5 *
    Math.round(
      (50 + 12 * Math.log(index + 1) + 6 * Math.sin(index / 17) + 3 * Math.sin(index * 7)) / 2.5,
    );
  return {
    logId: `log-${index}`,
    startedAt: new Date(Date.now() - (pointCount - index) * 4 * DAY_MS).toISOString(),
    weightKg,
    reps: 5,
    weightsByReps: { 5: weightKg },
  };
};

const buildDeadliftLink = async tools => {
  const { items } = await tools.callApi('member', 'GET', '/exercises');
  return `topset://exercises/${items.find(exercise => exercise.name === 'Deadlift').id}`;
};

/** Replaces every series with `pointCount` generated points, because the seed spans only months. */
const createScene = (name, pointCount) => ({
  name,
  login: 'member',
  link: buildDeadliftLink,
  setUp: tools =>
    tools.answerRequests(/^\/exercise-series\/./, {
      revision: name,
      points: Array.from({ length: pointCount }, (_, index) => buildPoint(index, pointCount)),
    }),
  prepare: page => pointCount > 1 && page.getByRole('tab', { name: 'All' }).click(),
});

export default [
  createScene('no-points', 0),
  createScene('one-point', 1),
  createScene('ten-years', 900),
  ...groupScenes(
    'history',
    { login: 'member', link: buildDeadliftLink },
    buildStateScenes('/exercise-series'),
  ),
];
