import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchSignedInApp,
  pressButton,
  pressText,
  setUpServer,
  waitUntilTextIsAbsent,
} from '../support';

const SEARCH_LABEL = 'Name, email, or scan a pass';

const server = setUpServer();

const launchStaffApp = async () =>
  launchSignedInApp(server, await server.createUser({ role: 'staff' }));

const createMemberWithPass = async fields => {
  const api = await server.createApiClient(await server.createUser(fields));
  return { api, passCode: (await api.get('/me')).membership.passCode };
};

const scanPass = passCode => fillField(SEARCH_LABEL, passCode);

describe('the member list', () => {
  it('searches without regard to case and accents', async () => {
    await server.createUser({ name: 'Tomás Barros' });
    await server.createUser({ name: 'Elif Kaya' });
    await launchStaffApp();
    await screen.findByText('Elif Kaya');

    await fillField(SEARCH_LABEL, 'TOMAS');

    await waitUntilTextIsAbsent('Elif Kaya');
    expect(await screen.findByText('Tomás Barros')).toBeOnTheScreen();
  });

  it('lists coaches under Team', async () => {
    await server.createUser({ role: 'coach', name: 'Elena Petrova' });
    await launchStaffApp();

    await pressButton('Team: coaches and staff');

    expect(await screen.findByText('Elena Petrova')).toBeOnTheScreen();
  });
});

describe('a member’s account', () => {
  it('shows an edited membership in the list', async () => {
    await server.createUser({ name: 'Ana Silva' });
    await launchStaffApp();
    await pressText('Ana Silva');

    await pressButton('Edit membership');
    await fillField('Plan', 'Off-peak');
    await pressButton('Frozen');
    await pressButton('Save');
    await screen.findByText('Off-peak');
    await pressButton('Back');

    expect(await screen.findByText('Off-peak · no end date')).toBeOnTheScreen();
    expect(screen.getByText('Frozen')).toBeOnTheScreen();
  });

  it('gets the coach chosen in the picker', async () => {
    const coach = await server.createUser({ role: 'coach', name: 'Jonas Lind' });
    const { api } = await createMemberWithPass({ name: 'Ben Carter' });
    await launchStaffApp();
    await pressText('Ben Carter');

    await pressButton('Assign coach');
    await pressText('Jonas Lind');
    await screen.findByLabelText('Change coach');

    expect(await api.get('/me')).toMatchObject({ coachId: coach.id });
  });

  it('is signed out by deactivation', async () => {
    const { api } = await createMemberWithPass({ name: 'Carla Ruiz' });
    const device = await launchStaffApp();
    await pressText('Carla Ruiz');

    await pressButton('Deactivate account');
    await device.answerDialog('Deactivate');
    await screen.findByText('Account deactivated');

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  });
});

describe('scanning a pass', () => {
  it('names the member and clears the field for the next scan', async () => {
    const { passCode } = await createMemberWithPass({ name: 'Hana Sato' });
    await launchStaffApp();

    await scanPass(passCode);

    expect(await screen.findByText('Valid pass')).toBeOnTheScreen();
    expect(screen.getByText('Hana Sato')).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  it('gives the reason for a rejection', async () => {
    const { passCode } = await createMemberWithPass({ membership: { endDate: '2020-12-31' } });
    await launchStaffApp();

    await scanPass(passCode);

    expect(await screen.findByText('This membership has expired.')).toBeOnTheScreen();
  });

  it('rejects a code as soon as it is replaced', async () => {
    const { passCode } = await createMemberWithPass({ name: 'Dario Marsh' });
    const device = await launchStaffApp();
    await scanPass(passCode);
    await screen.findByText('Valid pass');
    await pressText('Dario Marsh');
    await pressButton('Replace pass code');
    await device.answerDialog('Replace');
    await screen.findByText('Pass code replaced');
    await pressButton('Back');

    await scanPass(passCode);

    expect(await screen.findByText(/^No member has this code/)).toBeOnTheScreen();
  });

  it('shows no earlier verdict when the server is unreachable', async () => {
    const { passCode } = await createMemberWithPass();
    const device = await launchStaffApp();
    await scanPass(passCode);
    await screen.findByText('Valid pass');

    await device.goOffline();
    await scanPass(passCode);

    expect(await screen.findByText('Couldn’t load this pass')).toBeOnTheScreen();
    expect(screen.queryByText('Valid pass')).not.toBeOnTheScreen();
  });
});
