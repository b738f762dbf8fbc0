import { fillField, pressButton } from '../pageActions.js';
import { buildClientLink, buildStateScenes, EMPTY_PAGE, groupScenes } from '../sceneBuilders.js';

const NUTRITION_PATHS = /^\/(foods|nutrition-targets)/;
const LARGE_MEAL = {
  Food: 'Slow-cooked lamb shoulder with flatbread and tahini dressing',
  Portion: '850',
  Protein: '82,5',
  Carbs: '110',
  Fat: '74',
};

const fillFoodForm = async page => {
  await pressButton(page, 'Add');
  for (const [label, text] of Object.entries(LARGE_MEAL)) {
    await fillField(page, label, text);
  }
};

const addLargeMeal = async page => {
  await fillFoodForm(page);
  await pressButton(page, 'Save');
};

const findFirstEntry = page => page.getByText(/\sg\s· P/).first();

const swipeFirstEntry = async page => {
  await findFirstEntry(page).hover();
  const { x, y } = await findFirstEntry(page).boundingBox();
  await page.mouse.move(x + 200, y);
  await page.mouse.down();
  await page.mouse.move(x + 80, y, { steps: 8 });
  await page.mouse.up();
  await page
    .getByLabel(/^Delete /)
    .first()
    .hover();
};

const stateScenes = [
  { name: 'filled' },
  { name: 'empty', setUp: tools => tools.answerRequests(NUTRITION_PATHS, EMPTY_PAGE) },
  ...buildStateScenes(NUTRITION_PATHS),
];

const diaryScenes = [
  ...stateScenes,
  { name: 'swiped', isSizeDependent: true, prepare: swipeFirstEntry },
  {
    name: 'offline-over-target',
    prepare: async (page, tools) => {
      await tools.goOffline();
      await addLargeMeal(page);
    },
  },
  {
    name: 'offline-new-day',
    prepare: async (page, tools) => {
      await tools.goOffline();
      await pressButton(page, 'Next day');
      await addLargeMeal(page);
    },
  },
  { name: 'rejected', setUp: tools => tools.denyRequests('/foods/'), prepare: addLargeMeal },
  { name: 'add', prepare: fillFoodForm },
  {
    name: 'add-errors',
    prepare: async page => {
      await pressButton(page, 'Add');
      await fillField(page, 'Fat', '-3');
      await pressButton(page, 'Save');
    },
  },
  { name: 'edit', prepare: page => findFirstEntry(page).click() },
];

const coachScenes = [
  ...stateScenes,
  { name: 'no-access', login: 'otherCoach' },
  { name: 'targets', prepare: page => pressButton(page, 'Change targets') },
  {
    name: 'targets-errors',
    setUp: tools => tools.answerRequests(NUTRITION_PATHS, EMPTY_PAGE),
    prepare: async page => {
      await pressButton(page, 'Set targets');
      await pressButton(page, 'Save targets');
    },
  },
];

export default [
  ...groupScenes('diary', { login: 'member', link: 'topset://nutrition' }, diaryScenes),
  ...groupScenes('coach', { login: 'coach', link: buildClientLink('/nutrition') }, coachScenes),
];
