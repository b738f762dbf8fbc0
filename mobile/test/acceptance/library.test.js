import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchSignedInApp,
  openTab,
  pressButton,
  pressText,
  setUpServer,
} from '../support';
import { assignNewPlan, createCoachedMember } from '../support/coaching';
import { addExercise } from '../support/workouts';

const server = setUpServer();
let club;

beforeEach(async () => {
  club = await createCoachedMember(server);
  await assignNewPlan(club);
  await launchSignedInApp(server, club.coach);
  await openTab('Library');
});

const findPlan = async name =>
  (await club.coachApi.get('/plans')).items.find(plan => plan.name === name);

it('creates a plan with ordered exercises and targets in each one’s unit', async () => {
  await pressButton('New plan');
  await fillField('Plan name', 'Spring base');
  await addExercise('Plank');
  await fillField('Plank seconds', '30');
  await addExercise('Back squat');
  await fillField('Back squat weight', '62,5');
  await pressButton('Options for Back squat');
  await pressButton('Move earlier');
  await pressButton('Save');
  await screen.findByText('Spring base');

  expect((await findPlan('Spring base')).days).toMatchObject([
    {
      title: 'Day 1',
      items: [
        { sets: 3, reps: 8, load: 62.5 },
        { sets: 3, seconds: 90 },
      ],
    },
  ]);
});

it('shows how many members follow a plan, and keeps the index of a day that moves', async () => {
  await pressText('Winter strength');
  expect(await screen.findByText(/^1 member follows this plan/)).toBeOnTheScreen();

  await pressButton('Add day');
  await addExercise('Deadlift');
  await pressButton('Options for Day 2');
  await pressButton('Move earlier');
  await pressButton('Save');
  await screen.findByText('2 days · 1 member');

  expect((await findPlan('Winter strength')).days).toMatchObject([
    { dayIndex: 1, title: 'Day 2' },
    { dayIndex: 0, title: 'Push day' },
  ]);
});

it('duplicates a plan without its members', async () => {
  await pressButton('Duplicate Winter strength');
  await pressButton('Save');

  expect(await screen.findByText('1 day · Not assigned')).toBeOnTheScreen();
  expect((await findPlan('Winter strength (copy)')).days).toEqual(
    (await findPlan('Winter strength')).days,
  );
});

it('names the day and exercise of an invalid target', async () => {
  await pressText('Winter strength');
  await fillField('Bench press weight', '-20');
  await pressButton('Save');

  expect(await screen.findByText('Push day: Check the targets for Bench press.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a weight between 0 and 1000 kg.')).toBeOnTheScreen();
});

it('adds an exercise to the catalogue', async () => {
  await pressButton('Exercises');
  await fillField('Search exercises', 'yoke');
  await pressButton('New exercise');
  await fillField('Name', 'Yoke walk');
  await pressButton('Distance');
  await pressButton('Full body');
  await pressButton('Save');

  expect(await screen.findByText('Full body · Distance')).toBeOnTheScreen();
});

it('explains why an exercise in a plan keeps its unit', async () => {
  await pressButton('Exercises');
  await fillField('Search exercises', 'bench');
  await pressText('Bench press');
  await pressButton('Time');
  await pressButton('Save');

  expect(await screen.findByText(/^Plans or workouts already use this exercise/)).toBeOnTheScreen();
});
