import { PERMISSION_KEY } from '../../adapters/notifications.js';

const LINK = 'topset://announcements';
const MISSING_LINK = `${LINK}/00000000-0000-4000-8000-000000000000`;
const EMPTY_PAGE = { items: [], nextCursor: null };

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

const relaunchWithPermission = status => async (page, tools) => {
  await page.evaluate(entry => localStorage.setItem(...entry), [PERMISSION_KEY, status]);
  await tools.launchApp(LINK);
};

const buildListScenes = path => [
  { name: 'list' },
  { name: 'empty', setUp: tools => tools.answerRequests(path, EMPTY_PAGE) },
  { name: 'loading', setUp: tools => tools.stallRequests(path) },
  { name: 'error', setUp: tools => tools.failRequests(path) },
];

const memberScenes = [
  ...buildListScenes('/announcements'),
  { name: 'permission-denied', prepare: relaunchWithPermission('denied') },
  { name: 'permission-granted', prepare: relaunchWithPermission('granted') },
  { name: 'detail', prepare: page => pressButton(page, /Club meet/) },
  {
    name: 'long-title-offline',
    prepare: async (page, tools) => {
      await tools.goOffline();
      await pressButton(page, /Lost property/);
    },
  },
  { name: 'withdrawn', link: MISSING_LINK },
];

const staffScenes = [
  ...buildListScenes('/staff/announcements'),
  { name: 'editor-pushed', prepare: page => pressButton(page, /New lifting platforms/) },
  {
    name: 'editor-publishing',
    prepare: async page => {
      await pressButton(page, /Bring a friend/);
      await page.getByLabel('Published', { exact: true }).click();
      await page.getByLabel('Send a push notification').click();
    },
  },
  {
    name: 'editor-errors',
    prepare: async page => {
      await pressButton(page, 'New announcement');
      await pressButton(page, 'Save draft');
    },
  },
];

const assignLogin = (login, scenes) =>
  scenes.map(scene => ({ login, link: LINK, ...scene, name: `${login}-${scene.name}` }));

export default [...assignLogin('member', memberScenes), ...assignLogin('staff', staffScenes)];
