import { screen, waitFor } from '@testing-library/react-native';

import {
  pressButton,
  pressText,
  renderApp,
  setUpServer,
  signIn,
  terminateApp,
  waitUntilTextIsAbsent,
} from '../support';
import { HOUR_MS, YEAR_MS } from '../support/durations';
import { launchWithLogs, logBenchWorkout, openTrainSection } from '../support/workouts';

const server = setUpServer();

const launchOffline = async () => {
  const context = await launchWithLogs(server, [{ sets: [[100, 5]] }]);
  await context.device.goOffline();
  return context;
};

const launchWithQueuedLog = async () => {
  const context = await launchOffline();
  await logBenchWorkout('105', '5');
  await pressButton('Done');
  return context;
};

const expectLogCount = async (user, expectedCount) => {
  const api = await waitFor(() => server.createApiClient(user));
  await waitFor(async () => expect((await api.get('/logs')).items).toHaveLength(expectedCount));
};

const reconnectAfter = async (device, elapsedMs) => {
  await terminateApp();
  await server.setTime(new Date(server.getTime() + elapsedMs).toISOString());
  await device.goOnline();
  await renderApp(device);
};

describe('workouts without a connection', () => {
  it('opens the history of an exercise that was never opened on this phone', async () => {
    const { device } = await launchOffline();
    await renderApp(device);

    await openTrainSection('Bests');
    await pressText('Bench press');

    expect(await screen.findByLabelText(/chart, 1 point, from 116.7 kg/)).toBeOnTheScreen();
    expect(screen.getByText('100 kg × 5')).toBeOnTheScreen();
  });

  it('compares a workout with the queued ones before it', async () => {
    const { device } = await launchWithQueuedLog();
    expect(screen.getByText('New personal best!')).toBeOnTheScreen();
    await renderApp(device);
    await openTrainSection('Bests');

    await logBenchWorkout('102.5', '5');

    expect(screen.queryByText('New personal best!')).not.toBeOnTheScreen();
  });

  it('saves a workout and claims no record while the history has never loaded', async () => {
    const { member, device } = await launchOffline();
    const { storage } = device.adapters;
    await terminateApp();
    await storage.removeMany(
      (await storage.getAllKeys()).filter(key => key.includes('"workouts"')),
    );
    await renderApp(device);
    await openTrainSection('History');

    await logBenchWorkout('90', '5');

    expect(screen.queryByText(/First record|personal best/)).not.toBeOnTheScreen();
    await device.goOnline();
    await expectLogCount(member, 2);
  });

  it('keeps a queued log through termination and uploads it without a second toast', async () => {
    const { member, device } = await launchWithQueuedLog();

    await terminateApp();
    await renderApp(device);
    await openTrainSection('History');
    expect(await screen.findByText('Not synced')).toBeOnTheScreen();
    await device.goOnline();

    await waitUntilTextIsAbsent('Not synced');
    await expectLogCount(member, 2);
    expect(screen.queryByText('New personal best!')).not.toBeOnTheScreen();
  });

  it('refreshes an expired access token and uploads the log', async () => {
    const { member, device } = await launchWithQueuedLog();

    await reconnectAfter(device, HOUR_MS);

    await expectLogCount(member, 2);
  });

  it('uploads the log once when the same user signs in after a rejected refresh', async () => {
    const { member, device } = await launchWithQueuedLog();

    await reconnectAfter(device, 2 * YEAR_MS);
    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
    await signIn(member);

    await expectLogCount(member, 2);
  });

  it('neither shows nor sends the log when another user signs in', async () => {
    const otherMember = await server.createUser();
    const { member, device } = await launchWithQueuedLog();

    await reconnectAfter(device, 2 * YEAR_MS);
    await signIn(otherMember);
    await openTrainSection('History');

    expect(await screen.findByText('No workouts yet')).toBeOnTheScreen();
    await expectLogCount(otherMember, 0);
    await expectLogCount(member, 1);
  });
});
