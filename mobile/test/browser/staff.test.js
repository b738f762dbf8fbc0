import assert from 'node:assert/strict';
import { it } from 'node:test';

import { pressButton } from '../../dev/screenshots/pageActions.js';
import { setUpEnvironment } from './setUpEnvironment.js';

const environment = setUpEnvironment();

it('lets staff scan a valid pass, freeze its membership and see the next scan refused', async () => {
  const { page, tools, errors } = await environment.openPhone();
  const { name, membership } = await tools.callApi('member', 'GET', '/me');
  const scanPass = () => page.getByRole('searchbox').fill(membership.passCode);
  await tools.launchApp();
  await tools.signIn('staff');
  await scanPass();
  await page.getByText('Valid pass', { exact: true }).waitFor();

  await page.getByText(name, { exact: true }).click();
  await pressButton(page, 'Edit membership');
  await page.getByLabel('Frozen', { exact: true }).click();
  await pressButton(page, 'Save');
  await page.getByLabel('Plan', { exact: true }).waitFor({ state: 'detached' });
  await pressButton(page, 'Back');
  await scanPass();

  assert.match(await page.getByText(/^This membership/).textContent(), /frozen/);
  assert.deepEqual(errors, []);
});
