import { fillField, pressButton } from '../pageActions.js';

const PLANS_LINK = 'topset://train/plans';
const ELAPSED_TIME_MS = 18 * 60_000;

const addExercise = async (page, name) => {
  await pressButton(page, 'Add exercise');
  await page.getByRole('searchbox').last().fill(name);
  await pressButton(page, name);
};

const startWorkout = async (page, exerciseNames = []) => {
  await pressButton(page, 'Start an empty workout');
  for (const name of exerciseNames) {
    await addExercise(page, name);
  }
};

const startPlanDay = async page => {
  await pressButton(page, /^Push day/);
  await pressButton(page, 'Start Push day');
  await page.getByText('Coach’s target').first().waitFor();
};

const advanceClock = (page, durationMs) =>
  page.evaluate(offsetMs => {
    const getSystemTime = Date.now;
    Date.now = () => getSystemTime() + offsetMs;
  }, durationMs);

const completeSet = (page, setName) =>
  page.getByRole('checkbox', { name: `Complete ${setName}` }).click();

const beatBenchPressBest = async page => {
  await startPlanDay(page);
  await advanceClock(page, ELAPSED_TIME_MS);
  await completeSet(page, 'Bench press set 1');
  await fillField(page, 'Bench press set 2 weight', '105');
  await fillField(page, 'Bench press set 2 reps', '5');
  await completeSet(page, 'Bench press set 2');
  await page.mouse.wheel(0, -1000);
};

const scenes = [
  { name: 'plan-day', link: PLANS_LINK, prepare: startPlanDay },
  { name: 'new-best', link: PLANS_LINK, prepare: beatBenchPressBest },
  {
    name: 'summary',
    link: PLANS_LINK,
    // The log stays queued, so that other scenes keep the seeded personal best.
    setUp: tools => tools.stallRequests(/^\/logs\/./),
    prepare: async (page, tools) => {
      await beatBenchPressBest(page);
      await completeSet(page, 'Overhead press set 1');
      await pressButton(page, 'Finish');
      await tools.answerDialog('Finish');
      await page.getByText('New personal best!').waitFor();
      await tools.cancelTimers();
    },
  },
  { name: 'empty', prepare: page => startWorkout(page) },
  {
    name: 'exercise-picker',
    prepare: async page => {
      await startWorkout(page);
      await pressButton(page, 'Add exercise');
    },
  },
  {
    name: 'time-and-distance-offline',
    prepare: async (page, tools) => {
      await tools.goOffline();
      await startWorkout(page, ['Plank', 'Rowing machine']);
    },
  },
  {
    name: 'invalid-weight',
    prepare: async page => {
      await startWorkout(page, ['Back squat']);
      await fillField(page, 'Back squat set 1 weight', '-20');
      await completeSet(page, 'Back squat set 1');
    },
  },
  {
    name: 'exercise-menu',
    prepare: async page => {
      await startWorkout(page, ['Back squat', 'Pull-up']);
      await pressButton(page, 'Options for Back squat');
    },
  },
  {
    name: 'minimized',
    link: PLANS_LINK,
    prepare: async page => {
      await beatBenchPressBest(page);
      await pressButton(page, 'Minimize workout');
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'past-workout',
    prepare: async page => {
      await pressButton(page, 'Log a past workout');
      await addExercise(page, 'Pull-up');
    },
  },
  {
    name: 'details',
    prepare: async page => {
      await pressButton(page, 'Log a past workout');
      await pressButton(page, 'Edit workout details');
    },
  },
];

export default scenes.map(scene => ({ login: 'member', link: 'topset://train/history', ...scene }));
