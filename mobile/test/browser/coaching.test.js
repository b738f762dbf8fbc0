import assert from 'node:assert/strict';
import { it } from 'node:test';

import { fillField, pressButton, selectSegment } from '../../dev/screenshots/pageActions.js';
import { setUpEnvironment } from './setUpEnvironment.js';

const environment = setUpEnvironment();

it('lets a coach build a plan and assign it to a client', async () => {
  const { page, tools, errors } = await environment.openPhone();
  await tools.launchApp('topset://library');
  await tools.signIn('coach');

  await pressButton(page, 'New plan');
  await fillField(page, 'Plan name', 'Meet prep');
  await pressButton(page, 'Add exercise');
  await pressButton(page, 'Back squat');
  await fillField(page, 'Back squat weight', '132,5');
  await pressButton(page, 'Save');
  await page.getByText('Meet prep').waitFor();
  await page.getByLabel('Clients tab').click();
  await page.getByRole('searchbox').fill('maya');
  await page.getByText('Maya Okafor').click();
  await pressButton(page, 'Assign a plan');
  await page.getByRole('dialog').getByText('Meet prep').click();
  await page.getByLabel('Unassign Meet prep').waitFor();

  const [{ plan }] = (await tools.callApi('member', 'GET', '/plan-assignments')).items;
  assert.equal(plan.days[0].items[0].load, 132.5);
  assert.deepEqual(errors, []);
});

it('shows the day of Berlin’s clock change once, and repeats a workout across it at 09:00', async () => {
  const { page, tools, errors } = await environment.openPhone();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' });
  await page.clock.setSystemTime('2027-10-20T10:00:00Z');
  await tools.launchApp('topset://train/calendar');
  await tools.signIn('newMember');

  await pressButton(page, 'Sunday 24 October');
  await pressButton(page, 'Schedule a workout');
  await pressButton(page, 'Time: 18:00');
  await tools.pickDate('09:00');
  await selectSegment(page, '4 weeks');
  await pressButton(page, 'Add to calendar');
  await pressButton(page, 'Sunday 31 October, Planned');
  await page.getByText('Sun 31 Oct · 09:00').waitFor();

  const [first, second] = (await tools.callApi('newMember', 'GET', '/schedule')).items;
  assert.equal(first.startsAt, '2027-10-24T07:00:00Z');
  assert.equal(second.startsAt, '2027-10-31T08:00:00Z');
  assert.equal(await page.getByLabel('Sunday 31 October').count(), 1);
  assert.equal(await page.getByLabel(/^\w+day \d+ October/).count(), 31);
  assert.deepEqual(errors, []);
});
