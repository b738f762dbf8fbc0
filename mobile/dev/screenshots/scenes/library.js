import { fillField, pressButton, selectSegment } from '../pageActions.js';
import { buildStateScenes, groupScenes } from '../sceneBuilders.js';

const EXERCISES_LINK = 'topset://library/exercises';

const openPlan = page => page.getByText('Winter strength').click();

const scenes = [
  { name: 'plans' },
  { name: 'plan-editor', prepare: openPlan },
  { name: 'new-plan', prepare: page => pressButton(page, 'New plan') },
  {
    name: 'plan-errors',
    prepare: async page => {
      await pressButton(page, 'Duplicate Winter strength');
      await fillField(page, 'Bench press weight', '1,250');
      await pressButton(page, 'Save');
    },
  },
  { name: 'exercises', link: EXERCISES_LINK },
  {
    name: 'exercise-errors',
    link: EXERCISES_LINK,
    prepare: async page => {
      await pressButton(page, 'New exercise');
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'exercise-in-use',
    link: EXERCISES_LINK,
    prepare: async page => {
      await page.getByText('Back squat', { exact: true }).click();
      await selectSegment(page, 'Time');
      await pressButton(page, 'Save');
    },
  },
  { name: 'empty', login: 'otherCoach' },
  ...buildStateScenes('/plans'),
  ...groupScenes('exercises', { link: EXERCISES_LINK }, buildStateScenes('/exercises')),
];

export default scenes.map(scene => ({ login: 'coach', link: 'topset://library', ...scene }));
