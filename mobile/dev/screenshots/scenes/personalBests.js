import { scrollToTop, selectSegment } from '../pageActions.js';
import { buildStateScenes } from '../sceneBuilders.js';

const openExercise = async (page, name) => {
  await page.getByRole('searchbox').fill(name);
  await page.getByText(name, { exact: true }).click();
};

const openBenchPressSection = sectionName => async page => {
  await openExercise(page, 'Bench press');
  await selectSegment(page, sectionName);
  await scrollToTop(page.getByText('Ways to beat it'));
};

const scenes = [
  { name: 'list' },
  { name: 'exercise', prepare: page => openExercise(page, 'Bench press') },
  {
    name: 'scrubbing',
    prepare: async page => {
      await openExercise(page, 'Back squat');
      await selectSegment(page, 'All');
      await page.getByRole('img', { name: /^Back squat/ }).hover();
      await page.mouse.down();
    },
  },
  { name: 'past-sets', prepare: openBenchPressSection('Past sets') },
  { name: 'records', prepare: openBenchPressSection('Records') },
  { name: 'best-by-reps', prepare: openBenchPressSection('Best by reps') },
  { name: 'time', prepare: page => openExercise(page, 'Plank') },
  { name: 'distance', prepare: page => openExercise(page, 'Rowing machine') },
  { name: 'bodyweight', prepare: page => openExercise(page, 'Pull-up') },
  { name: 'no-match', prepare: page => page.getByRole('searchbox').fill('zercher') },
  { name: 'empty', login: 'newMember' },
  ...buildStateScenes('/exercise-series'),
];

export default scenes.map(scene => ({ login: 'member', link: 'topset://train/bests', ...scene }));
