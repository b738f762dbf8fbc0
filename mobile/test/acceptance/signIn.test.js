import { screen } from '@testing-library/react-native';

import {
  createDevice,
  launchSignedInApp,
  renderApp,
  setUpServer,
  signIn,
  submitSignInForm,
  terminateApp,
} from '../support';

const server = setUpServer();

const expectMemberApp = async () => {
  expect(await screen.findAllByText('Train')).not.toHaveLength(0);
  expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
};

describe('signing in', () => {
  it("opens the member's screens with the right password", async () => {
    await launchSignedInApp(server, await server.createUser());

    await expectMemberApp();
  });

  it('explains a wrong password and keeps the email', async () => {
    const { email } = await server.createUser();
    await renderApp(await createDevice(server));

    await submitSignInForm({ email, password: 'incorrect password' });

    expect(await screen.findByText(/email or password/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
  });

  it('fails offline and succeeds once the connection returns', async () => {
    const member = await server.createUser();
    const device = await createDevice(server);
    await renderApp(device);

    await device.goOffline();
    await submitSignInForm(member);
    expect(await screen.findByText(/can’t reach the club/)).toBeOnTheScreen();

    await device.goOnline();
    await signIn(member);
    await expectMemberApp();
  });

  it('lasts through an app restart without a connection', async () => {
    const device = await launchSignedInApp(server, await server.createUser());

    await terminateApp();
    await device.goOffline();
    await renderApp(device);

    await expectMemberApp();
  });
});
