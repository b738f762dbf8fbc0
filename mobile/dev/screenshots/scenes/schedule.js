import { fillField, pressButton } from '../pageActions.js';

const LONG_TITLE = 'Heavy upper body with paused reps and a conditioning circuit';
const PLANS_LINK = 'topset://train/plans';
const HOME_LINK = 'topset://home';

const findWorkout = async (tools, status) =>
  (await tools.callApi('member', 'GET', '/schedule')).items.find(
    workout => workout.status === status,
  );

const buildWorkoutLink = status => async tools =>
  `topset://schedule/${(await findWorkout(tools, status)).id}`;

const answerWithLongTitle = async tools =>
  tools.answerRequests('/schedule?', {
    items: [{ ...(await findWorkout(tools, 'planned')), title: LONG_TITLE }],
    nextCursor: null,
  });

const openForm = page => pressButton(page, 'Schedule a workout');

const scenes = [
  { name: 'home', link: HOME_LINK },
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
  { name: 'home-long-title', link: HOME_LINK, setUp: answerWithLongTitle },
  { name: 'home-empty', link: HOME_LINK, login: 'newMember' },
  { name: 'home-loading', link: HOME_LINK, setUp: tools => tools.stallRequests('/schedule') },
  { name: 'home-error', link: HOME_LINK, setUp: tools => tools.failRequests('/schedule') },
  { name: 'calendar-long-title', setUp: answerWithLongTitle },
  { name: 'calendar-empty', login: 'newMember' },
  { name: 'calendar-loading', setUp: tools => tools.stallRequests('/schedule') },
  { name: 'calendar-error', setUp: tools => tools.failRequests('/schedule') },
  { name: 'calendar-offline', prepare: (page, tools) => tools.goOffline() },
  { name: 'plans-empty', link: PLANS_LINK, login: 'newMember' },
  { name: 'plan-unassigned', link: 'topset://plans/unassigned' },
];

export default scenes.map(scene => ({
  login: 'member',
  link: 'topset://train/calendar',
  ...scene,
}));
