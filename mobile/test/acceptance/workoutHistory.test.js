import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressText, setUpServer } from '../support';
import { DAY_MS } from '../support/durations';
import {
  addExercise,
  completeBenchSet,
  launchWithLogs,
  openTrainSection,
} from '../support/workouts';

const server = setUpServer();

const launchWithTwoLogs = async () => {
  const context = await launchWithLogs(server, [
    { sets: [[100, 5]], daysAgo: 7 },
    { sets: [[105, 5]], daysAgo: 3, title: 'Record day' },
  ]);
  await openTrainSection('History');
  return context;
};

const chooseRecordDayAction = async label => {
  await pressText('Record day');
  await pressButton('Options for Record day');
  await pressButton(label);
};

describe('workout history', () => {
  it('restores the earlier personal best when its successor is deleted offline', async () => {
    const { device } = await launchWithTwoLogs();
    await device.goOffline();

    await chooseRecordDayAction('Delete workout');
    await device.answerDialog('Delete');
    await openTrainSection('Bests');
    await pressText('Bench press');

    expect(await screen.findByText('116.7 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText(/chart, 1 point,/)).toBeOnTheScreen();
  });

  it('recomputes the personal best on the phone and the server after an edit', async () => {
    const { api } = await launchWithTwoLogs();

    await chooseRecordDayAction('Edit workout');
    await fillField('Bench press set 1 weight', '95');
    await pressButton('Save');
    await pressButton('Back');
    await openTrainSection('Bests');

    expect(await screen.findByText('116.7 kg')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await api.get('/personal-bests')).items).toMatchObject([{ weightKg: 100 }]),
    );
  });

  it('moves the marker to a heavier workout that is logged for an earlier day', async () => {
    const { device } = await launchWithTwoLogs();

    await pressButton('Log a past workout');
    await pressButton('Edit workout details');
    await pressButton(/^Started:/);
    await device.pickDate(server.getTime() - 5 * DAY_MS);
    await pressButton('Done');
    await addExercise('Bench press');
    await completeBenchSet(1, '110', '5');
    await pressButton('Save');
    await pressText('New personal best!');
    await pressButton('Records');

    expect(screen.getByText('110 kg × 5 · Current best')).toBeOnTheScreen();
    expect(screen.queryByText(/^105 kg × 5/)).not.toBeOnTheScreen();
  });

  it('saves a note', async () => {
    const { api } = await launchWithTwoLogs();

    await pressText('Record day');
    await pressText('Add a note');
    await fillField('How did it go?', ' Moved fast. ');
    await pressButton('Save note');

    expect(await screen.findByText('Moved fast.')).toBeOnTheScreen();
    await waitFor(async () => expect((await api.get('/logs')).items[0].note).toBe('Moved fast.'));
  });

  it('asks before discarding a typed note', async () => {
    const { device } = await launchWithTwoLogs();
    await pressText('Record day');
    await pressText('Add a note');
    await fillField('How did it go?', 'Moved fast.');

    await pressButton('Back');
    await device.answerDialog('Keep editing');

    expect(screen.getByLabelText('How did it go?')).toHaveDisplayValue('Moved fast.');
  });
});
