import { collectPageErrors } from './collectPageErrors.js';
import { createApiCaller } from './createApiCaller.js';
import { createDeviceTools } from './createDeviceTools.js';
import { createNetworkTools } from './createNetworkTools.js';
import { launchChromium } from './launchChromium.js';
import { servePreviewBuild } from './servePreviewBuild.js';
import { findFreePort, startSeededServer } from './startSeededServer.js';

const ACTION_TIMEOUT_MS = 20_000;

/** Starts a seeded server, the preview and Chromium, isolated from any other run. */
export const startEnvironment = async () => {
  const serverPort = await findFreePort();
  const [browser, server, preview] = await Promise.all([
    launchChromium(),
    startSeededServer(serverPort),
    servePreviewBuild(serverPort),
  ]);

  /** Opens a blank phone-sized page with its own storage. `tools.launchApp` loads the app. */
  const openPhone = async storageState => {
    const page = await browser.newPage({
      deviceScaleFactor: 2,
      locale: 'en-GB',
      reducedMotion: 'reduce',
      storageState,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const tools = {
      ...createNetworkTools(page, server.url),
      ...(await createDeviceTools(page, preview.url)),
      callApi: createApiCaller(server.url),
    };
    await tools.setPhoneSize('regular');
    return { page, tools, errors: collectPageErrors(page) };
  };

  const stop = async () => {
    await browser.close();
    await Promise.all([preview.stop(), server.stop()]);
  };

  return { browser, openPhone, stop };
};
