import { screen, waitFor } from '@testing-library/react-native';

import { INITIAL_BRIGHTNESS } from '../fakes/createFakeBrightness';
import { launchSignedInApp, pressButton, renderApp, setUpServer, terminateApp } from '../support';
import { createAvatar, findImageUri } from '../support/images';

const server = setUpServer();

const createMemberEndingTomorrow = async () => {
  await server.setTime('2027-03-10T12:00:00Z');
  return server.createUser({ membership: { endDate: '2027-03-11' } });
};

const openPass = async member => {
  const device = await launchSignedInApp(server, member);
  await pressButton('Show pass');
  await screen.findByLabelText('Pass QR code');
  return device;
};

const relaunchOffline = async (device, time) => {
  await terminateApp();
  await device.goOffline();
  await server.setTime(time);
  await renderApp(device);
  await pressButton('Show pass');
};

describe('pass', () => {
  it('acceptance check 1: shows the QR code and expiry date in airplane mode', async () => {
    const device = await launchSignedInApp(server, await createMemberEndingTomorrow());

    await relaunchOffline(device, '2027-03-10T18:00:00Z');

    expect(await screen.findByLabelText('Pass QR code')).toBeOnTheScreen();
    expect(screen.getByText('11 Mar 2027')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline. Your pass still works.')).toBeOnTheScreen();
  });

  it('acceptance check 2: greys the QR code out after staff set the status to expired', async () => {
    const member = await server.createUser();
    await openPass(member);
    await pressButton('Close');
    await waitFor(() =>
      expect(screen.queryByText('Membership pass', { includeHiddenElements: true })).toBeNull(),
    );

    const staffApi = await server.createStaffClient();
    await staffApi.put(`/users/${member.id}/membership`, {
      planName: 'Monthly',
      startDate: '2026-01-01',
      endDate: null,
      status: 'expired',
    });
    await pressButton('Show pass');

    expect(await screen.findByText('Membership not active')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pass QR code, greyed out')).toBeOnTheScreen();
  });

  it('shows the photo offline although the pass was never opened online', async () => {
    const member = await createMemberEndingTomorrow();
    await createAvatar(server, member);
    const device = await launchSignedInApp(server, member);
    await waitFor(() => expect(device.adapters.files.documents.listNames()).toHaveLength(1));

    await relaunchOffline(device, '2027-03-11T18:00:00Z');
    await screen.findByLabelText('Pass QR code');

    expect(await findImageUri()).toMatch(/^data:image\/jpeg/);
  });

  it('expires offline at midnight in the club’s time zone', async () => {
    const device = await launchSignedInApp(server, await createMemberEndingTomorrow());
    await relaunchOffline(device, '2027-03-11T22:50:00Z');
    await screen.findByLabelText('Pass QR code');

    await device.enterBackground();
    await server.setTime('2027-03-11T23:00:00Z');
    await device.enterForeground();

    expect(await screen.findByText('Membership not active')).toBeOnTheScreen();
    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it('restores the brightness when it closes', async () => {
    const { brightness } = (await openPass(await server.createUser())).adapters;
    await waitFor(async () => expect(await brightness.getLevel()).toBe(1));

    await pressButton('Close');

    expect(await brightness.getLevel()).toBe(INITIAL_BRIGHTNESS);
  });

  it('raises the brightness only while the app is in the foreground', async () => {
    const device = await openPass(await server.createUser());
    const { brightness } = device.adapters;

    await device.enterBackground();
    expect(await brightness.getLevel()).toBe(INITIAL_BRIGHTNESS);

    await device.enterForeground();
    expect(await brightness.getLevel()).toBe(1);
  });
});
