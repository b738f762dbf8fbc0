import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import storageVersion1 from '../fixtures/storageVersion1.json';
import { createDevice, openTab, pressButton, renderApp, setUpServer } from '../support';
import { createCoachedMember } from '../support/coaching';
import { OATS } from '../support/nutrition';
import { findExerciseId, openTrainSection } from '../support/workouts';

// The fixture is what release 1.0 stores. Never edit it: add a migration to `storageFormat.js`.
const FIXTURE_DATE = '2026-06-10';

const server = setUpServer();
let api;
let device;
let threadId;

/** Replaces each `{name}` in the fixture with an id or token of the current test. */
const resolveFixture = values =>
  JSON.parse(JSON.stringify(storageVersion1).replace(/\{(\w+)\}/g, (_match, name) => values[name]));

const expectStoredItems = (path, expectedItems) =>
  waitFor(async () => expect((await api.get(path)).items).toMatchObject(expectedItems));

beforeEach(async () => {
  await server.setTime(`${FIXTURE_DATE}T09:30:00Z`);
  const { coach, member, memberApi } = await createCoachedMember(server);
  api = memberApi;
  [{ id: threadId }] = (await api.get('/threads')).items;
  const { keychain, storage } = resolveFixture({
    ...(await server.client.post('/auth/login', {
      email: member.email,
      password: member.password,
    })),
    memberId: member.id,
    coachId: coach.id,
    threadId,
    logId: randomUUID(),
    setId: randomUUID(),
    foodId: randomUUID(),
    exerciseId: await findExerciseId(api, 'Bench press'),
  });

  device = await createDevice(server);
  await device.adapters.keychain.writeSecret(JSON.stringify(keychain));
  for (const [key, value] of Object.entries(storage)) {
    await device.adapters.storage.setItem(key, JSON.stringify(value));
  }
  await device.goOffline();
  await renderApp(device);
});

describe('phone storage in format version 1', () => {
  it('opens the pass offline', async () => {
    await pressButton('Show pass');

    expect(await screen.findByLabelText('Pass QR code')).toBeOnTheScreen();
  });

  it('resumes the workout draft', async () => {
    await pressButton('Resume workout');

    expect(await screen.findByLabelText('Bench press set 1 weight')).toHaveDisplayValue('62,5');
    expect(screen.getByLabelText('Bench press set 1 reps')).toHaveDisplayValue('8');
    expect(screen.getByLabelText('Complete Bench press set 1')).toBeChecked();
  });

  it('keeps the queued log', async () => {
    await openTrainSection('History');
    await screen.findByText('Not synced');

    await device.goOnline();

    await expectStoredItems('/logs', [{ sets: [{ weightKg: 105, reps: 5 }] }]);
  });

  it('keeps the queued food entry', async () => {
    await openTab('Nutrition');
    await screen.findByText(OATS.name);

    await device.goOnline();

    await expectStoredItems(`/foods?date=${FIXTURE_DATE}`, [
      { ...OATS, kcal: 410, isKcalAutomatic: true },
    ]);
  });

  it('keeps the queued message', async () => {
    await openTab('Chat');
    await screen.findByText('See you Monday');

    await device.goOnline();

    await expectStoredItems(`/threads/${threadId}/messages`, [{ text: 'See you Monday' }]);
  });

  it('keeps the unsent text of the conversation', async () => {
    await openTab('Chat');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});
