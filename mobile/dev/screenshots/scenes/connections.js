import { scrollToTop } from '../pageActions.js';
import { buildStateScenes } from '../sceneBuilders.js';

const buildLink = (provider, fields) => ({
  provider,
  isConfigured: true,
  status: 'connected',
  lastSyncAt: new Date().toISOString(),
  syncSince: new Date().toISOString(),
  lastImportedCount: 2,
  lastSkippedCount: 0,
  ...fields,
});

/** The responses are simulated, so that no scene imports measurements into the shared database. */
const answerLinks = (fitbit, withings) => async tools => {
  await tools.answerRequests('/devices/', {});
  await tools.answerRequests(/^\/devices$/, {
    items: [
      buildLink('healthstore', { lastImportedCount: 30 }),
      buildLink('fitbit', fitbit),
      buildLink('withings', withings),
    ],
  });
};

const answerHealthPrompt = label => async (page, tools) => {
  await page.getByLabel('Apple Health', { exact: true }).click();
  await tools.answerDialog(label);
};

export default [
  {
    name: 'connected',
    setUp: answerLinks({ lastImportedCount: 0 }, { lastSkippedCount: 1 }),
    prepare: answerHealthPrompt('Allow'),
  },
  { name: 'empty', login: 'newMember' },
  { name: 'syncing', setUp: tools => tools.stallRequests(/\/sync$/) },
  { name: 'failed', link: 'topset://connections?provider=withings&errorCode=provider_unavailable' },
  {
    name: 'expired-and-unconfigured',
    setUp: answerLinks({ status: 'expired' }, { status: null, isConfigured: false }),
  },
  {
    name: 'refused',
    login: 'newMember',
    link: 'topset://connections?provider=fitbit&errorCode=consent_denied',
    prepare: answerHealthPrompt('Cancel'),
  },
  {
    name: 'unavailable',
    prepare: async page => {
      await page.evaluate(() => localStorage.setItem('healthStore', 'unavailable'));
      await page.getByLabel('Apple Health', { exact: true }).click();
    },
  },
  {
    name: 'measurements-notice',
    link: 'topset://progress/measurements',
    setUp: answerLinks({ status: 'expired' }),
  },
  {
    name: 'profile-row',
    link: 'topset://account',
    prepare: page => scrollToTop(page.getByText('Connections')),
  },
  ...buildStateScenes('/devices'),
].map(scene => ({ login: 'member', link: 'topset://connections', ...scene }));
