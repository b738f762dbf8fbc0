import { fillField, pressButton } from '../pageActions.js';

const LINK = 'topset://set-password?code=7K2M-9QXD-4HTB-R6WN';

export default [
  { name: 'reset', prepare: page => pressButton(page, 'Forgot your password?') },
  {
    name: 'reset-requested',
    setUp: tools => tools.answerRequests('/auth/password-reset', {}),
    prepare: async page => {
      await fillField(page, 'Email', 'maya@example.com');
      await pressButton(page, 'Forgot your password?');
      await pressButton(page, 'Send reset link');
      await page.getByText('Check your email').waitFor();
    },
  },
  { name: 'from-link', link: LINK },
  {
    name: 'missing-fields',
    prepare: async page => {
      await pressButton(page, 'Use your invitation');
      await pressButton(page, 'Save and sign in');
    },
  },
  {
    name: 'wrong-code',
    link: LINK,
    prepare: async page => {
      await fillField(page, 'New password', 'a newly chosen password');
      await pressButton(page, 'Save and sign in');
    },
  },
];
