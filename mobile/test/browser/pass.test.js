import assert from 'node:assert/strict';
import { it } from 'node:test';

import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

import { chooseLibraryImage } from '../../dev/screenshots/imageActions.js';
import { pressButton } from '../../dev/screenshots/pageActions.js';
import { setUpEnvironment } from './setUpEnvironment.js';

const environment = setUpEnvironment();

const VARIANTS = [
  { colorScheme: 'light', size: 'regular' },
  { colorScheme: 'dark', size: 'regular' },
  { colorScheme: 'dark', size: 'small' },
];

for (const { colorScheme, size } of VARIANTS) {
  it(`shows a QR code that decodes to passCode: ${colorScheme}, ${size} phone`, async () => {
    const { page, tools, errors } = await environment.openPhone();
    const { membership } = await tools.callApi('member', 'GET', '/me');
    await page.emulateMedia({ colorScheme });
    await tools.setPhoneSize(size);
    await tools.launchApp('topset://pass');
    await tools.signIn('member');
    await page.getByLabel('Pass QR code').waitFor();
    await tools.waitForIdle();

    const { data, width, height } = PNG.sync.read(await page.screenshot());
    const code = decodeQrCode(data, width, height, { inversionAttempts: 'dontInvert' });

    assert.equal(code?.data, membership.passCode);
    assert.deepEqual(errors, []);
  });
}

it('shows an uploaded photo on the pass', async () => {
  const { page, tools, errors } = await environment.openPhone();
  await tools.launchApp('topset://account');
  await tools.signIn('newMember');
  await pressButton(page, 'Add photo');
  await chooseLibraryImage(page, await page.screenshot());
  await page.getByLabel('View photo').waitFor();

  await tools.launchApp('topset://pass');
  const photo = page.locator('img[src^="blob:"]').last();

  assert.equal(await photo.evaluate(image => image.decode().then(() => image.naturalHeight)), 480);
  assert.deepEqual(errors, []);
});
