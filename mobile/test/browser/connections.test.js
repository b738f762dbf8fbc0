import assert from 'node:assert/strict';
import { it } from 'node:test';

import { pressButton } from '../../dev/screenshots/pageActions.js';
import { setUpEnvironment } from './setUpEnvironment.js';

const environment = setUpEnvironment();

it('imports 30 days of measurements through the stand-in consent page', async () => {
  const { page, tools, errors } = await environment.openPhone();
  await tools.launchApp('topset://connections');
  await tools.signIn('newMember');

  const popupEvent = page.waitForEvent('popup');
  await page.getByLabel('Fitbit', { exact: true }).click();
  await pressButton(await popupEvent, 'Allow');

  assert.equal(await page.getByText(/imported$/).textContent(), '60 values imported');
  assert.deepEqual(errors, []);
});
