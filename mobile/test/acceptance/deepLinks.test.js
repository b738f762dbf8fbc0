import { screen } from '@testing-library/react-native';

import { createDevice, launchSignedInApp, renderApp, setUpServer, signIn } from '../support';

const server = setUpServer();

describe('a deep link', () => {
  it('opens after sign-in when it arrives signed out', async () => {
    await renderApp(await createDevice(server), { link: 'topset://pass' });

    await signIn(await server.createUser());

    expect(await screen.findByLabelText('Pass QR code')).toBeOnTheScreen();
  });

  it('to set a password explains that someone is already signed in', async () => {
    const device = await launchSignedInApp(server, await server.createUser());

    await device.openLink('topset://set-password?code=ABCD');

    expect(await screen.findByText('You’re already signed in')).toBeOnTheScreen();
  });

  it.each(['topset://unknown', 'topset://WorkoutLog', 'topset://logs/%E0%A4%A'])(
    'is ignored when it is %s',
    async url => {
      const device = await launchSignedInApp(server, await server.createUser());

      await device.openLink(url);

      expect(screen.getByLabelText('Show pass')).toBeOnTheScreen();
    },
  );
});
