import { screen } from '@testing-library/react-native';

import { fillField, launchSignedInApp, pressButton, pressText, setUpServer } from '../support';
import { HOUR_MS } from '../support/durations';
import { createAvatar, findImageUri } from '../support/images';
import { launchWithLogs, openTrainSection } from '../support/workouts';

const server = setUpServer();

const ACCOUNT_LINK = 'topset://account';

const openProfile = async ({ hasAvatar = false, ...userFields } = {}) => {
  const user = await server.createUser(userFields);
  if (hasAvatar) {
    await createAvatar(server, user);
  }
  const device = await launchSignedInApp(server, user);
  await device.openLink(ACCOUNT_LINK);
  return device;
};

const addPhoto = async sourceLabel => {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
};

describe('profile', () => {
  it('shows the membership and the coach', async () => {
    const coach = await server.createUser({ role: 'coach', name: 'Jonas Lind' });

    await openProfile({ coachId: coach.id, membership: { planName: 'Student', status: 'frozen' } });

    expect(await screen.findByText('Student')).toBeOnTheScreen();
    expect(screen.getByText('Frozen')).toBeOnTheScreen();
    expect(screen.getByText('Jonas Lind')).toBeOnTheScreen();
  });

  it('shows the edited details after saving', async () => {
    const device = await openProfile();
    await pressButton('Edit personal details');

    await fillField('Name', ' Zoë Jansen ');
    await fillField('Phone', '+44 7700 900142');
    await pressButton(/^Birth date/);
    await device.pickDate('1964-03-18');
    await pressButton('Save');

    expect(await screen.findByText('Zoë Jansen')).toBeOnTheScreen();
    expect(screen.getByText('+44 7700 900142')).toBeOnTheScreen();
    expect(screen.getByText('18 Mar 1964')).toBeOnTheScreen();
  });
});

describe('avatar', () => {
  it('uploads after the access token has expired', async () => {
    await openProfile();
    await screen.findByLabelText('Add photo');
    await server.setTime(server.getTime() + HOUR_MS);

    await addPhoto('Take a photo');

    expect(await findImageUri()).toMatch(/^data:image\/jpeg/);
  });

  it('explains a refused camera permission and links to Settings', async () => {
    const { permissions } = (await openProfile()).adapters;
    permissions.requestCamera.mockResolvedValue(false);

    await addPhoto('Take a photo');
    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();

    await pressButton('Open Settings');
    expect(permissions.openSettings).toHaveBeenCalled();
  });

  it('retries a failed upload with the chosen photo', async () => {
    const device = await openProfile();
    await device.goOffline();
    await addPhoto('Choose from library');
    await screen.findByText('Couldn’t upload your photo');

    await device.goOnline();
    await pressButton('Retry');

    expect(await screen.findByLabelText('View photo')).toBeOnTheScreen();
    expect(device.adapters.imagePicker.pickImage).toHaveBeenCalledTimes(1);
  });

  it('names the cause when the file is not an image', async () => {
    const { imagePicker } = (await openProfile()).adapters;
    imagePicker.pickImage.mockResolvedValue('data:text/plain;base64,dGV4dA==');

    await addPhoto('Choose from library');

    expect(await screen.findByText(/^That file isn’t a photo we can read/)).toBeOnTheScreen();
  });

  it('offers Retry in the viewer when the photo does not load', async () => {
    const device = await openProfile({ hasAvatar: true });
    device.setServerReachable(false);
    await pressButton('View photo');
    await screen.findByText('Photo didn’t load');

    device.setServerReachable(true);
    await pressButton('Photo didn’t load. Retry');

    expect(await screen.findByLabelText('Profile photo')).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    const device = await openProfile({ hasAvatar: true });

    await pressButton('Remove photo');
    await device.answerDialog('Remove');

    expect(await screen.findByLabelText('Add photo')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('removes the cached images', async () => {
    const device = await openProfile({ hasAvatar: true });
    await findImageUri();

    await pressButton('Sign out');
    await device.answerDialog('Sign out');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
    expect(device.adapters.files.documents.listNames()).toEqual([]);
  });

  it('warns about a queued record', async () => {
    const { device } = await launchWithLogs(server, [
      { sets: [[100, 5]], daysAgo: 1, title: 'Push day' },
    ]);
    await openTrainSection('History');
    await pressText('Push day');
    await pressButton('Options for Push day');
    await device.goOffline();
    await pressButton('Delete workout');
    await device.answerDialog('Delete');

    await device.openLink(ACCOUNT_LINK);
    await pressButton('Sign out');

    expect(await device.findDialog()).toMatchObject({ title: '1 change hasn’t synced' });
  });
});
