import { after, before } from 'node:test';

import { startEnvironment } from '../../dev/automation/startEnvironment.js';

/** Runs a seeded server, the preview and Chromium for the tests of the calling file. */
export const setUpEnvironment = () => {
  let environment;
  before(async () => {
    environment = await startEnvironment();
  });
  after(() => environment?.stop());
  return { openPhone: () => environment.openPhone() };
};
