import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressText, setUpServer } from '../support';
import {
  completeBenchSet,
  launchWithLogs,
  logBenchWorkout,
  startWorkout,
} from '../support/workouts';

const server = setUpServer();

const launchWithBenchBest = () => launchWithLogs(server, [{ sets: [[100, 5]] }]);

describe('personal bests', () => {
  it('acceptance check 3: 105 kg × 5 after 100 kg × 5 shows a toast, and history shows 122.5', async () => {
    const { api } = await launchWithBenchBest();

    await logBenchWorkout('105', '5');

    expect(screen.getByText('Bench press · 122.5 kg est. 1RM (+5.8)')).toBeOnTheScreen();
    await pressText('New personal best!');
    expect(await screen.findByText('Best est. 1RM')).toBeOnTheScreen();
    expect(screen.getByText('122.5 kg')).toBeOnTheScreen();
    await waitFor(async () =>
      expect((await api.get('/personal-bests')).items).toMatchObject([{ value: 122.5 }]),
    );
  });

  it('lists the old and new value in the summary', async () => {
    await launchWithBenchBest();

    await logBenchWorkout('105', '5');

    expect(screen.getByText('105 kg × 5 · Up 5.8 kg from 116.7 kg')).toBeOnTheScreen();
  });

  it('shows no toast for a tie', async () => {
    await launchWithLogs(server, [{ sets: [[87.5, 10]] }]);

    await logBenchWorkout('100', '5');

    expect(screen.queryByText('New personal best!')).not.toBeOnTheScreen();
  });

  it('highlights a set that beats the personal best as soon as it is completed', async () => {
    const { device } = await launchWithBenchBest();
    await startWorkout();
    expect(screen.getByText('102.5 kg × 5 beats your best')).toBeOnTheScreen();

    await completeBenchSet(1, '105', '5');

    expect(screen.getByText('New best · 122.5 kg est. 1RM')).toBeOnTheScreen();
    expect(device.adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('announces a first result as a first record, without a live highlight', async () => {
    await launchWithLogs(server);
    await startWorkout();

    await completeBenchSet(1, '100', '1');
    expect(screen.queryByText(/^New best/)).not.toBeOnTheScreen();
    await pressButton('Finish');

    expect(
      await screen.findByLabelText('First record Bench press · 103.3 kg est. 1RM'),
    ).toBeOnTheScreen();
  });

  it('asks for confirmation before saving an estimate over 1.5 times the personal best', async () => {
    const { device } = await launchWithBenchBest();
    await startWorkout();
    await completeBenchSet(1, '1000', '5');

    await pressButton('Finish');
    expect(await device.findDialog()).toMatchObject({
      message: 'Bench press: 1,000 kg × 5 is far above your best.',
    });
    await device.answerDialog('Let me fix it');

    expect(screen.getByLabelText('Bench press set 1 weight')).toHaveDisplayValue('1000');
  });

  it('records the longest time of a timed exercise', async () => {
    await launchWithLogs(server);
    await startWorkout('Plank');

    await fillField('Plank set 1 minutes', '2');
    await fillField('Plank set 1 seconds', '15');
    await pressButton('Complete Plank set 1');
    await pressButton('Finish');

    expect(await screen.findByText('Plank · 2:15')).toBeOnTheScreen();
  });

  it('records the longest distance of a distance exercise', async () => {
    await launchWithLogs(server);
    await startWorkout('Rowing machine');

    await fillField('Rowing machine set 1 metres', '5,200');
    await pressButton('Complete Rowing machine set 1');
    await pressButton('Finish');

    expect(await screen.findByText('Rowing machine · 5.2 km')).toBeOnTheScreen();
  });

  it('says when a search matches no personal best', async () => {
    await launchWithBenchBest();

    await fillField('Search exercises', 'squat');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});
