import { fillField, pressButton } from '../pageActions.js';

const submitForm = page => pressButton(page, 'Sign in');

const submitCredentials = async page => {
  await fillField(page, 'Email', 'alex@example.com');
  await fillField(page, 'Password', 'incorrect password');
  await submitForm(page);
};

export default [
  { name: 'empty' },
  { name: 'missing-fields', prepare: submitForm },
  { name: 'wrong-password', prepare: submitCredentials },
  {
    name: 'submitting',
    setUp: tools => tools.stallRequests('/auth/login'),
    prepare: submitCredentials,
  },
  {
    name: 'server-error',
    setUp: tools => tools.failRequests('/auth/login'),
    prepare: submitCredentials,
  },
  {
    name: 'offline',
    prepare: async (page, tools) => {
      await tools.goOffline();
      await submitCredentials(page);
    },
  },
];
