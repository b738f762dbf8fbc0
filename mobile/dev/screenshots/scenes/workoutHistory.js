import { pressButton } from '../pageActions.js';
import { buildRequestScenes, buildStateScenes, groupScenes, UNKNOWN_ID } from '../sceneBuilders.js';

const openLatestLog = page => page.getByRole('button', { name: / sets/ }).first().click();

const editLatestLog = async page => {
  await openLatestLog(page);
  await pressButton(page, /^Options for/);
  await pressButton(page, 'Edit workout');
};

const scenes = [
  { name: 'list' },
  { name: 'log', prepare: openLatestLog },
  { name: 'edit', prepare: editLatestLog },
  {
    name: 'note',
    prepare: async page => {
      await openLatestLog(page);
      await pressButton(page, /note/i);
    },
  },
  {
    name: 'queued',
    prepare: async (page, tools) => {
      await tools.goOffline();
      await editLatestLog(page);
      await pressButton(page, 'Save');
      await pressButton(page, 'Back');
    },
  },
  {
    name: 'rejected',
    setUp: tools => tools.denyRequests(/^\/logs\/./),
    prepare: async page => {
      await editLatestLog(page);
      await pressButton(page, 'Save');
      await page.getByText('This workout wasn’t accepted').waitFor();
    },
  },
  { name: 'empty', login: 'newMember' },
  ...buildStateScenes('/logs'),
  ...groupScenes('log', { link: `topset://logs/${UNKNOWN_ID}` }, buildRequestScenes('/logs')),
];

export default scenes.map(scene => ({ login: 'member', link: 'topset://train/history', ...scene }));
