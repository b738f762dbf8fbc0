import { LINK_EVENT_TYPE } from '../adapters/links.js';
import { getCredentials } from './logins.js';
import { PHONES } from './phones.js';

/** Operates the app and its browser stand-ins in `page`. */
export const createDeviceTools = async (page, previewUrl) => {
  const devToolsSession = await page.context().newCDPSession(page);
  const dialog = page.locator('dialog');
  const answerDialog = label => dialog.getByRole('button', { name: label, exact: true }).click();

  return {
    answerDialog,

    launchApp: async link => {
      await page.goto(link ? `${previewUrl}?${new URLSearchParams({ link })}` : previewUrl);
      await page.locator('#root', { hasText: /\S/ }).waitFor();
    },

    signIn: async login => {
      const { email, password } = getCredentials(login);
      await page.getByLabel('Email', { exact: true }).fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      // The session survives a reload once the app has stored the user.
      await page.waitForFunction(text => JSON.stringify(localStorage).includes(text), email);
    },

    openLink: url =>
      page.evaluate(
        ([type, detail]) => dispatchEvent(new CustomEvent(type, { detail })),
        [LINK_EVENT_TYPE, url],
      ),

    /** `value` is 'YYYY-MM-DD', 'HH:mm' or 'YYYY-MM-DDTHH:mm', according to the picker's mode. */
    pickDate: async value => {
      await dialog.locator('input').fill(value);
      await answerDialog('Confirm');
    },

    setPhoneSize: async size => {
      const { viewport, insets } = PHONES[size];
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
    },

    /** Cancels every pending timer, so that a toast stays visible for all screenshots. */
    cancelTimers: () =>
      page.evaluate(() => {
        for (let timerId = setTimeout(() => {}); timerId > 0; timerId -= 1) {
          clearTimeout(timerId);
        }
      }),
  };
};
