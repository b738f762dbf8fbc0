import { screen } from '@testing-library/react-native';

import {
  createDevice,
  fillField,
  launchSignedInApp,
  pressButton,
  renderApp,
  setUpServer,
} from '../support';
import {
  buildPasswordLink,
  findMailedCode,
  inviteMember,
  launchInvitedMemberApp,
  NEW_PASSWORD,
  submitNewPassword,
} from '../support/accounts';
import { DAY_MS } from '../support/durations';

const server = setUpServer();

const submitInviteForm = async email => {
  await launchSignedInApp(server, await server.createUser({ role: 'staff' }));
  await pressButton('Invite');
  await fillField('Full name', 'Lena Conti');
  await fillField('Email', email);
  await fillField('Plan', 'Monthly');
  await pressButton('Send invitation');
};

const submitCodeFromLink = async code => {
  await renderApp(await createDevice(server), { link: buildPasswordLink(code) });
  await submitNewPassword();
};

describe('inviting', () => {
  it('signs in a member who types the mailed code and a password', async () => {
    await submitInviteForm(' Lena@Example.com ');
    await screen.findByText('Invitation sent');
    const code = await findMailedCode(server, 'lena@example.com');

    await renderApp(await createDevice(server));
    await pressButton('Use your invitation');
    await fillField('Code', code.toLowerCase().replaceAll('-', ' '));
    await submitNewPassword();

    expect(await screen.findByLabelText('Train tab')).toBeOnTheScreen();
  });

  it('sets the password from the link on a cold start', async () => {
    const { member } = await launchInvitedMemberApp(server);

    const api = await server.createApiClient(member);

    expect(await api.get('/me')).toMatchObject({ id: member.id });
  });

  it('reports a mail failure and sends the invitation on Resend', async () => {
    await server.client.put('/_test/mail/rejected-recipients', ['rejected@example.com']);
    await submitInviteForm('rejected@example.com');
    await screen.findByText('Invitation not sent');

    await server.client.put('/_test/mail/rejected-recipients', []);
    await pressButton('Resend');

    expect(await screen.findByText('New invitation sent')).toBeOnTheScreen();
  });

  it('sends a new invitation to a corrected email', async () => {
    await submitInviteForm('mistyped@example.com');

    await pressButton('Change email');
    await fillField('Email', 'corrected@example.com');
    await pressButton('Save and resend');

    expect(await screen.findByText(/^Sent today to corrected@example.com/)).toBeOnTheScreen();
  });

  it('explains an email that is already in use', async () => {
    await submitInviteForm((await server.createUser()).email);

    expect(await screen.findByText(/already uses this email/)).toBeOnTheScreen();
  });
});

describe('a rejected code', () => {
  it('is explained when wrong', async () => {
    await submitCodeFromLink('AAAA-BBBB-CCCC-DDDD');

    expect(await screen.findByText(/don’t recognise this code/)).toBeOnTheScreen();
  });

  it('is explained when used', async () => {
    const { code } = await inviteMember(server);
    await server.client.post('/auth/set-password', { code, password: NEW_PASSWORD });

    await submitCodeFromLink(code);

    expect(await screen.findByText(/has already been used/)).toBeOnTheScreen();
  });

  it('is explained when expired', async () => {
    const { code } = await inviteMember(server);
    await server.setTime(server.getTime() + 8 * DAY_MS);

    await submitCodeFromLink(code);

    expect(await screen.findByText(/has expired/)).toBeOnTheScreen();
  });
});

describe('a forgotten password', () => {
  it('is replaced through the mailed link while the app is open', async () => {
    const { email } = await server.createUser();
    const device = await createDevice(server);
    await renderApp(device);
    await fillField('Email', email);
    await pressButton('Forgot your password?');
    await pressButton('Send reset link');
    await screen.findByText('Check your email');

    const code = await findMailedCode(server, email);
    await device.openLink(buildPasswordLink(code));
    await screen.findByDisplayValue(code);
    await submitNewPassword();

    expect(await screen.findByLabelText('Train tab')).toBeOnTheScreen();
  });
});
