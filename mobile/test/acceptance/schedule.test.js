import { act, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  fillField,
  launchSignedInApp,
  pressButton,
  pressText,
  renderApp,
  setUpServer,
  terminateApp,
  waitUntilTextIsAbsent,
} from '../support';
import { assignNewPlan, createCoachedMember, scheduleWorkout } from '../support/coaching';
import { createLog, openTrainSection } from '../support/workouts';

const NOW = '2027-03-10T12:00:00Z';
const REMINDER_TIME = '2027-03-10T12:05:30Z';
const DAY_MINUTES = 24 * 60;

const server = setUpServer();
let club;

beforeEach(async () => {
  await server.setTime(NOW);
  club = await createCoachedMember(server);
});

const launchMemberApp = () => launchSignedInApp(server, club.member);

const listSchedule = async () => (await club.memberApi.get('/schedule')).items;

const schedulePlanDay = async ({ exerciseName, ...fields } = {}) => {
  const plan = await assignNewPlan(club, exerciseName);
  return scheduleWorkout(server, club.memberApi, { planId: plan.id, dayIndex: 0, ...fields });
};

const waitForAlarms = (device, expected) =>
  waitFor(() =>
    expect([...device.adapters.notifications.scheduled.values()]).toMatchObject(expected),
  );

const pickTime = async (device, time) => {
  await pressButton(/^Time: /);
  await device.pickDate(`2027-03-10T${time}:00Z`);
  await screen.findByLabelText(`Time: ${time}`);
};

const finishWithFirstSet = async (device, exerciseName) => {
  await pressButton(`Complete ${exerciseName} set 1`);
  await pressButton(/^(Finish|Save)$/);
  await device.answerDialog('Finish');
};

describe('reminders', () => {
  it('acceptance check 4: a 15-minute reminder arrives after 5 minutes, and a cancelled workout sends none', async () => {
    const device = await launchMemberApp();
    await pressButton('Schedule a workout');
    await fillField('Name', 'Lunch lift');
    await pickTime(device, '12:20');
    await pressButton('15 min');
    await pressButton('Add to calendar');
    await waitForAlarms(device, [{ title: 'Lunch lift', dueAt: '2027-03-10T12:05:00Z' }]);
    const [kept] = await listSchedule();

    const duplicate = await club.memberApi.post('/schedule', kept);
    await device.openLink(`topset://schedule/${duplicate.id}`);
    await pressButton('Cancel workout');
    await device.answerDialog('Cancel workout');
    await waitUntilTextIsAbsent('Scheduled workout');
    await server.runJobs();
    expect(device.adapters.notifications.displayed).toEqual([]);

    await server.setTime(REMINDER_TIME);
    await server.runJobs();

    await device.findNotification('Lunch lift');
    await waitForAlarms(device, []);
    expect(device.adapters.notifications.displayed).toMatchObject([
      { url: `topset://schedule/${kept.id}` },
    ]);
  });

  it('fires from the phone’s scheduler while the app is closed, and opens the workout', async () => {
    await schedulePlanDay();
    const device = await launchMemberApp();
    const { notifications } = device.adapters;
    await waitForAlarms(device, [{ title: 'Push day' }]);
    await terminateApp();

    notifications.fireAlarms(Date.parse('2027-03-10T12:10:00Z'));
    notifications.setInitialUrl(notifications.displayed[0].url);
    await renderApp(device);

    expect(await screen.findByText('3 × 5 at 100 kg')).toBeOnTheScreen();
  });

  it('moves with an edited workout', async () => {
    await scheduleWorkout(server, club.memberApi);
    const device = await launchMemberApp();

    await pressText('Push day');
    await pressButton('Edit workout');
    await pickTime(device, '18:00');
    await pressButton('1 h');
    await pressButton('Save');

    await waitForAlarms(device, [{ dueAt: '2027-03-10T17:00:00Z' }]);
    await pressButton('Back');
    expect(await screen.findByText('Next workout · Today 18:00')).toBeOnTheScreen();
  });
});

describe('the schedule form', () => {
  it('schedules a day from its plan', async () => {
    const plan = await assignNewPlan(club);
    await launchMemberApp();

    await openTrainSection('Plans');
    await pressText('Push day');
    await pressButton('Schedule Push day');
    await pressButton('Add to calendar');
    await screen.findByText('Workout scheduled');

    expect(await listSchedule()).toMatchObject([
      { title: 'Push day', planId: plan.id, dayIndex: 0, startsAt: '2027-03-10T18:00:00Z' },
    ]);
  });

  it('rejects a time that has passed', async () => {
    const device = await launchMemberApp();

    await pressButton('Schedule a workout');
    await pickTime(device, '09:00');
    await pressButton('Add to calendar');

    expect(await screen.findByText('This time has passed.')).toBeOnTheScreen();
  });
});

describe('a scheduled plan day', () => {
  it('shows a personal best to beat on Home', async () => {
    await createLog(server, club.memberApi, { sets: [[100, 5]] });
    await schedulePlanDay();

    await launchMemberApp();

    expect(await screen.findByText('Bench press: 102.5 kg × 5 beats your best')).toBeOnTheScreen();
  });

  it('opens offline with its targets, becomes done without its alarm, and syncs later', async () => {
    await schedulePlanDay();
    const device = await launchMemberApp();
    await screen.findByLabelText('Start Push day');
    await waitForAlarms(device, [{ title: 'Push day' }]);
    await device.goOffline();
    await renderApp(device);

    await openTrainSection('Plans');
    await pressText('Push day');
    await pressButton('Start Push day');
    expect(await screen.findByLabelText('Bench press set 3 weight')).toHaveDisplayValue('100');
    await finishWithFirstSet(device, 'Bench press');
    await screen.findByText('Push day complete');
    await waitForAlarms(device, []);
    await renderApp(device, { link: 'topset://train/calendar' });
    expect(await screen.findByLabelText('Wednesday 10 March, Done')).toBeOnTheScreen();

    await device.goOnline();

    await waitFor(async () => expect(await listSchedule()).toMatchObject([{ status: 'done' }]));
  });

  it('logs an exercise offline that the cached catalogue lacks', async () => {
    const device = await launchMemberApp();
    await openTrainSection('Bests');
    await screen.findByText('No personal bests yet');
    await pressButton('Plans');
    await screen.findByText('No plan yet');
    await club.coachApi.post('/exercises', {
      name: 'Pin press',
      muscleGroup: 'Chest',
      unit: 'kg_reps',
    });
    await assignNewPlan(club, 'Pin press');
    await act(() => screen.UNSAFE_getByType(FlatList).props.refreshControl.props.onRefresh());
    await device.goOffline();

    await pressText('Push day');
    await pressButton('Start Push day');
    await finishWithFirstSet(device, 'Pin press');
    await screen.findByText('Push day complete');
    await renderApp(device, { link: 'topset://train/bests' });

    expect(await screen.findByText('Pin press')).toBeOnTheScreen();
  });

  it('turns from missed to done with a late log, and back when the log is deleted offline', async () => {
    await schedulePlanDay({ delayMinutes: -2 * DAY_MINUTES });
    await server.runJobs();
    const device = await launchMemberApp();
    await openTrainSection('Calendar');
    await pressText('Missed');
    await pressButton('I did it, log it now');
    await finishWithFirstSet(device, 'Bench press');
    await waitFor(async () => expect(await listSchedule()).toMatchObject([{ status: 'done' }]));
    await renderApp(device, { link: 'topset://train/calendar' });
    await screen.findByLabelText('Monday 8 March, Done');
    await pressText('Push day');
    await pressButton('Options for Push day');
    await device.goOffline();

    await pressButton('Delete workout');
    await device.answerDialog('Delete');

    expect(await screen.findByLabelText('Monday 8 March, Missed')).toBeOnTheScreen();
  });
});

it('loads a month that is older than the stored schedule', async () => {
  await scheduleWorkout(server, club.memberApi, { startsAt: '2027-01-05T18:00:00Z' });
  await server.runJobs();
  await launchMemberApp();
  await openTrainSection('Calendar');

  await pressButton('Previous month');
  await pressButton('Previous month');

  expect(await screen.findByLabelText('Tuesday 5 January, Missed')).toBeOnTheScreen();
});
