import assert from 'node:assert/strict';
import { it } from 'node:test';

import { setUpEnvironment } from './setUpEnvironment.js';

const environment = setUpEnvironment();

it('keeps a member signed in after a reload, with no console error', async () => {
  const { page, tools, errors } = await environment.openPhone();
  await tools.launchApp();
  await tools.signIn('member');
  await tools.waitForIdle();

  await page.reload();
  await page.getByText('Train', { exact: true }).first().waitFor();
  await tools.waitForIdle();

  assert.equal(await page.getByLabel('Password', { exact: true }).count(), 0);
  assert.deepEqual(errors, []);
});
