import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Resolves to true once `url` responds with a 2xx status, or to false if `child` exits first. */
export const waitForUrl = async (url, child) => {
  while (child.exitCode === null && child.signalCode === null) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
};
