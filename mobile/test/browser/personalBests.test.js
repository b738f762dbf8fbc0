import assert from 'node:assert/strict';
import { it } from 'node:test';

import { fillField, pressButton } from '../../dev/screenshots/pageActions.js';
import { setUpEnvironment } from './setUpEnvironment.js';

const environment = setUpEnvironment();

it('shows a member who logs bench press 105 kg × 5 the toast, and 122.5 in history', async () => {
  const { page, tools, errors } = await environment.openPhone();
  await tools.launchApp('topset://train/bests');
  await tools.signIn('member');
  await page.getByRole('searchbox').waitFor();

  await pressButton(page, 'Start an empty workout');
  await pressButton(page, 'Add exercise');
  await page.getByRole('dialog').getByRole('searchbox').fill('Bench press');
  await pressButton(page, 'Bench press');
  await fillField(page, 'Bench press set 1 weight', '105');
  await fillField(page, 'Bench press set 1 reps', '5');
  await page.getByRole('checkbox', { name: 'Complete Bench press set 1' }).click();
  await pressButton(page, 'Finish');
  await tools.answerDialog('Finish');
  await page.getByText('Bench press · 122.5 kg est. 1RM (+5.8)').click();

  const chart = page.getByRole('img', { name: /^Bench press/ });
  assert.match(await chart.getAttribute('aria-label'), /122\.5 kg/);
  assert.ok(await page.getByText('Best est. 1RM').isVisible());
  assert.deepEqual(errors, []);
});
