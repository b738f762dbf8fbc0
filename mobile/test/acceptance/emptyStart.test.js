import { screen } from '@testing-library/react-native';

import { openTab, pressButton, setUpServer } from '../support';
import { launchInvitedMemberApp } from '../support/accounts';

const EMPTY_STATES = [
  { tab: 'Home', title: 'Nothing planned yet', action: 'Schedule a workout' },
  { tab: 'Train', section: 'Calendar', title: 'Nothing scheduled', action: 'Schedule a workout' },
  { tab: 'Train', section: 'Plans', title: 'No plan yet', action: 'Start a workout' },
  { tab: 'Train', section: 'History', title: 'No workouts yet', action: 'Log a past workout' },
  { tab: 'Train', section: 'Bests', title: 'No personal bests yet', action: 'Start a workout' },
  { tab: 'Nutrition', title: 'No food logged', action: 'Add food' },
  { tab: 'Progress', section: 'Goals', title: 'No goals yet', action: 'Set a goal' },
  {
    tab: 'Progress',
    section: 'Measurements',
    title: 'Nothing measured yet',
    action: 'Add a measurement',
  },
  { tab: 'Progress', section: 'Photos', title: 'No photos yet', action: 'Add photo' },
];

const server = setUpServer();

const expectEmptyStates = async emptyStates => {
  for (const { tab, section, title, action } of emptyStates) {
    await openTab(tab);
    if (section) {
      await pressButton(section);
    }
    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByLabelText(action)).toBeEnabled();
  }
};

describe('a freshly invited member', () => {
  it('acceptance check 12: with a coach, every tab shows an empty state with a create action', async () => {
    const coach = await server.createUser({ role: 'coach' });

    await launchInvitedMemberApp(server, { coachId: coach.id });

    await expectEmptyStates([
      ...EMPTY_STATES,
      { tab: 'Chat', title: 'No messages yet', action: 'Write a message' },
    ]);
  });

  it('acceptance check 12: without a coach, Chat says so and every other tab has a create action', async () => {
    await launchInvitedMemberApp(server);

    await expectEmptyStates([
      ...EMPTY_STATES,
      { tab: 'Chat', title: 'No coach assigned yet', action: 'Check again' },
    ]);
  });
});
