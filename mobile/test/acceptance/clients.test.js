import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, pressButton, pressText, renderApp, setUpServer } from '../support';
import {
  assignNewPlan,
  createCoachedMember,
  createPlan,
  scheduleWorkout,
} from '../support/coaching';
import { createLog } from '../support/workouts';

const ACCESS_ERROR = 'This member isn’t one of your clients. Club staff can assign them to you.';
const LOG_TITLE = 'Heavy singles';

const server = setUpServer();
let club;

beforeEach(async () => {
  club = await createCoachedMember(server);
  await createLog(server, club.memberApi, { sets: [[100, 5]], daysAgo: 1, title: LOG_TITLE });
});

const readStoredText = async ({ adapters: { storage } }) =>
  (await Promise.all((await storage.getAllKeys()).map(key => storage.getItem(key)))).join();

const getImagePath = () => `users/${club.coach.id}/images/client-photo.jpg`;

const expectNoStoredMemberData = device =>
  waitFor(async () => {
    expect(await readStoredText(device)).not.toMatch(new RegExp(`${club.member.id}|${LOG_TITLE}`));
    expect(await device.adapters.files.cache.findUri(getImagePath())).toBeFalsy();
  });

const reassignMember = async () => {
  const staffApi = await server.createStaffClient();
  const newCoach = await server.createUser({ role: 'coach' });
  await staffApi.put(`/users/${club.member.id}/coach`, { coachId: newCoach.id });
};

const openClient = async () => {
  const device = await launchSignedInApp(server, club.coach);
  await pressText('Maya Okafor');
  return device;
};

const cacheClientWorkouts = async () => {
  const device = await openClient();
  await pressText('Workouts');
  await screen.findByText(LOG_TITLE);
  await waitFor(async () => expect(await readStoredText(device)).toContain('weightsByReps'));
  await device.adapters.files.cache.writeFile(getImagePath(), new ArrayBuffer(1));
  return device;
};

it.each(['', '/workouts', '/schedule'])(
  'acceptance check 11: another coach’s direct route to the member%s shows an access error and no data',
  async suffix => {
    const device = await launchSignedInApp(server, await server.createUser({ role: 'coach' }));

    await device.openLink(`topset://clients/${club.member.id}${suffix}`);

    expect(await screen.findByText(ACCESS_ERROR)).toBeOnTheScreen();
    expect(
      screen.queryByText(/Maya|Heavy singles/, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
    await pressButton('Back to clients');
    expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  },
);

it('drops a reassigned member’s cached data on the next request for them', async () => {
  const device = await cacheClientWorkouts();
  await reassignMember();

  await device.openLink(`topset://clients/${club.member.id}/bests`);

  expect(await screen.findByText(ACCESS_ERROR)).toBeOnTheScreen();
  await expectNoStoredMemberData(device);
});

it('drops the cached data of a member who has left the client list', async () => {
  const device = await cacheClientWorkouts();
  await reassignMember();

  await renderApp(device);

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  await expectNoStoredMemberData(device);
});

it('moves a client out of “Needs a nudge” when a plan is assigned', async () => {
  await createPlan(club.coachApi);
  await openClient();

  await pressButton('Assign a plan');
  await pressText('Winter strength');
  await screen.findByLabelText('Unassign Winter strength');
  await pressButton('Back');

  expect(await screen.findByText('Recently active')).toBeOnTheScreen();
  expect(screen.queryByText('Needs a nudge')).not.toBeOnTheScreen();
});

it('unassigns a plan after a confirmation', async () => {
  await assignNewPlan(club);
  const device = await openClient();

  await pressButton('Unassign Winter strength');
  await device.answerDialog('Unassign');

  expect(await screen.findByText('No plan yet')).toBeOnTheScreen();
  expect((await club.memberApi.get('/plan-assignments')).items).toEqual([]);
});

it('shows a client’s scheduled workout without the member’s actions', async () => {
  await scheduleWorkout(server, club.memberApi, { delayMinutes: 0 });
  await openClient();

  await pressText('Schedule');
  await pressText('Push day');

  expect(await screen.findByText('15 min before')).toBeOnTheScreen();
  expect(
    screen.queryByLabelText(/^(Start|Edit|Cancel|Schedule) /, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});
