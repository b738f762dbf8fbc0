const submitForm = page => page.getByRole('button', { name: 'Sign in', exact: true }).click();

const submitCredentials = async page => {
  await page.getByLabel('Email', { exact: true }).fill('alex@example.com');
  await page.getByLabel('Password', { exact: true }).fill('incorrect password');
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
