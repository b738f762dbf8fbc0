import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from './app';
import { createDevice } from './device';
import { fillField, pressButton } from './interactions';

export const NEW_PASSWORD = 'a newly chosen password';

/** Waits for mail to `recipient` and returns the code in the latest one. */
export const findMailedCode = (server, recipient) =>
  waitFor(async () => {
    const mails = await server.client.get('/_test/mail', { params: { recipient } });
    expect(mails).not.toHaveLength(0);
    return mails.at(-1).text.match(/code=(\S+)/)[1];
  });

/** Has a new staff user invite a member over HTTP. Resolves to `{id, name, email, code}`. */
export const inviteMember = async (server, { name = 'Lena Conti', coachId } = {}) => {
  const staffApi = await server.createStaffClient();
  const email = `invited-${randomUUID()}@example.com`;
  const membership = {
    planName: 'Monthly',
    startDate: '2020-01-01',
    endDate: null,
    status: 'active',
  };
  const { id } = await staffApi.post('/users', { role: 'member', name, email, membership });
  if (coachId) {
    await staffApi.put(`/users/${id}/coach`, { coachId });
  }
  return { id, name, email, code: await findMailedCode(server, email) };
};

export const buildPasswordLink = code => `topset://set-password?code=${code}`;

export const submitNewPassword = async (password = NEW_PASSWORD) => {
  await fillField('New password', password);
  await pressButton('Save and sign in');
};

/** Invites a member, who opens the link on a new device and sets a password. Resolves to `{device, member}`. */
export const launchInvitedMemberApp = async (server, fields) => {
  const { code, ...member } = await inviteMember(server, fields);
  const device = await createDevice(server);
  await renderApp(device, { link: buildPasswordLink(code) });
  await submitNewPassword();
  await screen.findByLabelText('Train tab');
  return { device, member: { ...member, password: NEW_PASSWORD } };
};
