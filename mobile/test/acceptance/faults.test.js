import { screen, waitFor } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  setUpServer,
  terminateApp,
  waitUntilTextIsAbsent,
} from '../support';
import { launchOnMemberChat, submitMessage, waitUntilRead } from '../support/chat';
import { createCoachedMember } from '../support/coaching';
import { addFood, launchWithFoods, OATS, TODAY } from '../support/nutrition';
import { launchWithLogs, logBenchWorkout, openTrainSection } from '../support/workouts';

const server = setUpServer();

const SYNC_BADGE_WAITS = {
  waitUntilPending: () => screen.findByText('Not synced'),
  waitUntilSynced: () => waitUntilTextIsAbsent('Not synced'),
};

const WORKOUT_LOG = {
  ...SYNC_BADGE_WAITS,
  name: 'a workout log',
  rowText: 'Workout',
  expectedRecord: { sets: [{ weightKg: 105, reps: 5 }] },
  launchApp: async () => {
    const { api, device } = await launchWithLogs(server);
    return { device, fetchRecords: async () => (await api.get('/logs')).items };
  },
  saveRecord: async () => {
    await logBenchWorkout('105', '5');
    await pressButton('Done');
    await openTrainSection('History');
  },
  openList: () => openTrainSection('History'),
};

const FOOD_ENTRY = {
  ...SYNC_BADGE_WAITS,
  name: 'a food entry',
  rowText: OATS.name,
  expectedRecord: OATS,
  launchApp: async () => {
    const { api, device } = await launchWithFoods(server, []);
    return { device, fetchRecords: async () => (await api.get(`/foods?date=${TODAY}`)).items };
  },
  saveRecord: () => addFood(OATS),
  openList: () => openTab('Nutrition'),
};

const MESSAGE = {
  name: 'a message',
  rowText: 'See you Monday',
  expectedRecord: { text: 'See you Monday' },
  launchApp: async () => {
    const { device, peer } = await launchOnMemberChat(server, await createCoachedMember(server));
    // A read receipt proves that the socket's handshake, which needs a response, has completed.
    await peer.sendText('When are you in?');
    await waitUntilRead(peer);
    return { device, fetchRecords: async () => (await peer.fetchHistory()).slice(0, -1) };
  },
  saveRecord: () => submitMessage('See you Monday'),
  openList: () => openTab('Chat'),
  waitUntilPending: () => screen.findByLabelText(/, (Waiting to send|Sent)$/),
  waitUntilSynced: () => screen.findByLabelText(/, Delivered$/),
};

const readStoredQueue = async ({ adapters: { storage } }) => {
  const queueKey = (await storage.getAllKeys()).find(key => key.endsWith('/writeQueue'));
  return JSON.parse(await storage.getItem(queueKey)).value;
};

// The phone reports a connection throughout, so no connectivity event prompts the recovery.
describe.each([WORKOUT_LOG, FOOD_ENTRY, MESSAGE])('$name', recordType => {
  const {
    rowText,
    expectedRecord,
    launchApp,
    saveRecord,
    openList,
    waitUntilPending,
    waitUntilSynced,
  } = recordType;
  let device;
  let fetchRecords;

  beforeEach(async () => {
    ({ device, fetchRecords } = await launchApp());
  });

  const saveWithLostResponse = async () => {
    device.discardResponses();
    await saveRecord();
    await waitFor(async () => expect(await fetchRecords()).toHaveLength(1));
    await waitUntilPending();
  };

  const expectOneSyncedRecord = async () => {
    await waitFor(async () => expect(await readStoredQueue(device)).toEqual([]));
    await waitUntilSynced();
    expect(await screen.findAllByText(rowText)).toHaveLength(1);
    expect(await fetchRecords()).toMatchObject([expectedRecord]);
  };

  it('is stored once when an unreachable server returns', async () => {
    device.setServerReachable(false);
    await saveRecord();
    await waitUntilPending();

    device.setServerReachable(true);

    await expectOneSyncedRecord();
  });

  it('is stored once when the response is lost after the commit', async () => {
    await saveWithLostResponse();

    device.restoreResponses();

    await expectOneSyncedRecord();
  });

  it('is stored once when the app is terminated between the commit and the response', async () => {
    await saveWithLostResponse();
    await terminateApp();
    device.restoreResponses();

    await renderApp(device);
    await openList();

    await expectOneSyncedRecord();
  });
});
