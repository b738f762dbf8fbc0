import { fillField, pressButton } from '../pageActions.js';
import { buildRequestScenes, buildStateScenes, groupScenes, UNKNOWN_ID } from '../sceneBuilders.js';
import { findScheduledWorkout, overrideWorkoutTitle } from '../scheduleOverrides.js';

const PLANS_LINK = 'topset://train/plans';
const UNKNOWN_PLAN_LINK = `topset://plans/${UNKNOWN_ID}`;
const ASSIGNMENTS_PATH = '/plan-assignments';

const buildWorkoutLink = status => async tools =>
  `topset://schedule/${(await findScheduledWorkout(tools, status)).id}`;

const openForm = page => pressButton(page, 'Schedule a workout');

const scenes = [
  { name: 'calendar' },
  { name: 'plans', link: PLANS_LINK },
  { name: 'plan', link: PLANS_LINK, prepare: page => page.getByText('Pull day').click() },
  { name: 'planned', link: buildWorkoutLink('planned') },
  { name: 'missed', link: buildWorkoutLink('missed') },
  { name: 'form', prepare: openForm },
  {
    name: 'form-days',
    prepare: async page => {
      await openForm(page);
      await pressButton(page, 'Workout: Free workout');
    },
  },
  {
    name: 'form-errors',
    prepare: async page => {
      await openForm(page);
      await fillField(page, 'Name', '');
      await pressButton(page, 'Add to calendar');
    },
  },
  { name: 'calendar-long-title', setUp: overrideWorkoutTitle },
  { name: 'calendar-empty', login: 'newMember' },
  ...groupScenes('calendar', {}, buildStateScenes('/schedule')),
  ...groupScenes('planned', { link: buildWorkoutLink('planned') }, buildStateScenes('/schedule')),
  ...groupScenes('plans', { link: PLANS_LINK }, buildStateScenes(ASSIGNMENTS_PATH)),
  { name: 'plans-empty', link: PLANS_LINK, login: 'newMember' },
  { name: 'plan-unassigned', link: UNKNOWN_PLAN_LINK },
  ...groupScenes('plan', { link: UNKNOWN_PLAN_LINK }, buildRequestScenes(ASSIGNMENTS_PATH)),
];

export default scenes.map(scene => ({
  login: 'member',
  link: 'topset://train/calendar',
  ...scene,
}));
