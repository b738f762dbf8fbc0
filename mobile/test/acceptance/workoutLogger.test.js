import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, renderApp, setUpServer, terminateApp } from '../support';
import { completeBenchSet, launchWithLogs, startWorkout } from '../support/workouts';

const server = setUpServer();

const startWorkoutAfter = async previousSets => {
  const context = await launchWithLogs(server, [{ sets: previousSets }]);
  await startWorkout();
  return context;
};

const expectLatestSets = (api, expectedSets) =>
  waitFor(async () => {
    const { items } = await api.get('/logs');
    expect(items).toHaveLength(2);
    expect(items[0].sets.map(({ weightKg, reps }) => [weightKg, reps])).toEqual(expectedSets);
  });

const TWO_SETS = [
  [100, 5],
  [90, 8],
];

describe('the workout logger', () => {
  it("shows each of last time's sets at its index", async () => {
    await startWorkoutAfter(TWO_SETS);

    const [first, second] = screen.getAllByLabelText(/^Last time:/);
    expect(first).toHaveTextContent('100 × 5');
    expect(second).toHaveTextContent('90 × 8');
  });

  it('saves an unedited prefilled weight unchanged, with one tap', async () => {
    const { api } = await startWorkoutAfter([[61.235, 5]]);

    await pressButton('Complete Bench press set 1');
    await pressButton('Finish');

    await expectLatestSets(api, [[61.235, 5]]);
  });

  it('reads a decimal comma', async () => {
    const { api } = await startWorkoutAfter([[100, 5]]);

    await completeBenchSet(1, ' 62,5 ', '5');
    await pressButton('Finish');

    await expectLatestSets(api, [[62.5, 5]]);
  });

  it('shows a field error for a negative weight and keeps the other sets', async () => {
    await startWorkoutAfter(TWO_SETS);
    await pressButton('Complete Bench press set 1');

    await completeBenchSet(2, '-20', '8');

    expect(screen.getByText('Enter a weight between 0 and 1000 kg.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Complete Bench press set 2')).not.toBeChecked();
    expect(screen.getByLabelText('Complete Bench press set 1')).toBeChecked();
  });

  it('refuses to finish while a completed set is invalid', async () => {
    await startWorkoutAfter([[100, 5]]);
    await pressButton('Complete Bench press set 1');

    await fillField('Bench press set 1 reps', '');
    await pressButton('Finish');

    expect(screen.getByText('Check your sets')).toBeOnTheScreen();
  });

  it('resumes after termination, warns about the incomplete set and saves the others', async () => {
    const { api, device } = await startWorkoutAfter([...TWO_SETS, [80, 10]]);
    await pressButton('Complete Bench press set 1');
    await pressButton('Complete Bench press set 2');

    await terminateApp();
    await renderApp(device);
    await pressButton('Resume workout');
    await pressButton('Finish');

    expect((await device.findDialog()).message).toBe('1 set isn’t ticked and won’t be saved.');
    await device.answerDialog('Finish');
    await expectLatestSets(api, TWO_SETS);
  });

  it('restores a removed set at its index on Undo', async () => {
    await startWorkoutAfter(TWO_SETS);

    await pressButton('Options for Bench press set 1');
    await pressButton('Remove set');
    expect(screen.getByLabelText('Bench press set 1 weight')).toHaveDisplayValue('90');
    await pressButton('Undo');

    expect(screen.getByLabelText('Bench press set 1 weight')).toHaveDisplayValue('100');
  });

  it('replaces an exercise', async () => {
    await startWorkoutAfter(TWO_SETS);

    await pressButton('Options for Bench press');
    await pressButton('Replace exercise');
    await fillField('Search exercises', 'pullup');
    await pressButton('Pull-up');

    expect(screen.getByLabelText('Pull-up set 1 reps')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Bench press set 1 reps')).not.toBeOnTheScreen();
  });

  it('re-renders no other row of 40 when one field changes', async () => {
    await startWorkoutAfter(Array(40).fill([60, 5]));
    // Each render of a row creates a new change handler.
    const getChangeHandlers = () =>
      screen.getAllByLabelText(/set \d+ weight$/).map(field => field.props.onChangeText);
    const handlersBefore = getChangeHandlers();

    await fillField('Bench press set 20 weight', '62.5');

    const renderedRowNumbers = getChangeHandlers().flatMap((handler, index) =>
      handler === handlersBefore[index] ? [] : [index + 1],
    );
    expect(renderedRowNumbers).toEqual([20]);
  });
});

describe('the rest timer', () => {
  const startRest = async () => {
    const context = await startWorkoutAfter(TWO_SETS);
    await pressButton('Complete Bench press set 1');
    return context;
  };

  it('counts time spent in the background', async () => {
    const { device } = await startRest();

    await device.enterBackground();
    device.setTime(new Date(server.getTime() + 61_000).toISOString());
    await device.enterForeground();

    expect(screen.getByLabelText(/^Rest: 0:[012]\d$/)).toBeOnTheScreen();
  });

  it('extends beyond its default length', async () => {
    await startRest();

    await pressButton('Rest 15 seconds more');

    expect(screen.getByLabelText(/^Rest: 1:(3[1-9]|4[0-5])$/)).toBeOnTheScreen();
  });

  it('ends on Skip', async () => {
    await startRest();

    await pressButton('Skip rest');

    expect(screen.queryByLabelText(/^Rest:/)).not.toBeOnTheScreen();
  });
});
