import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';

import { pressButton } from '../../dev/screenshots/pageActions.js';
import { setUpEnvironment } from './setUpEnvironment.js';

const environment = setUpEnvironment();

// Clocks in Los Angeles changed on this date.
const DATE = '2024-03-10';

for (const timezoneId of ['Europe/Berlin', 'America/Los_Angeles']) {
  it(`shows food dated 10 March on 10 March in ${timezoneId}`, async () => {
    const { page, tools, errors } = await environment.openPhone();
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId });
    const name = `Oats in ${timezoneId}`;
    await tools.callApi('member', 'PUT', `/foods/${randomUUID()}`, {
      name,
      date: DATE,
      meal: 'lunch',
      grams: 320,
      proteinG: 30,
      carbsG: 50,
      fatG: 10,
      updatedAt: `${DATE}T00:30:00Z`,
    });
    await tools.launchApp('topset://nutrition?date=2024-03-09');
    await tools.signIn('member');

    await pressButton(page, 'Next day');
    await page.getByText(name).waitFor();

    assert.equal(
      await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone),
      timezoneId,
    );
    assert.equal(await page.getByText('Sun, 10 Mar 2024').count(), 1);
    assert.deepEqual(errors, []);
  });
}
