import { PERMISSION_KEY } from '../../adapters/notifications.js';
import { pressButton } from '../pageActions.js';
import {
  buildRequestScenes,
  buildStateScenes,
  EMPTY_PAGE,
  groupScenes,
  UNKNOWN_ID,
} from '../sceneBuilders.js';

const LINK = 'topset://announcements';

const relaunchWithPermission = status => async (page, tools) => {
  await page.evaluate(entry => localStorage.setItem(...entry), [PERMISSION_KEY, status]);
  await tools.launchApp(LINK);
};

const buildListScenes = path => [
  { name: 'list' },
  { name: 'empty', setUp: tools => tools.answerRequests(path, EMPTY_PAGE) },
  ...buildStateScenes(path),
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
  { name: 'withdrawn', link: `${LINK}/${UNKNOWN_ID}` },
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

export default [
  ...groupScenes('member', { login: 'member', link: LINK }, memberScenes),
  ...groupScenes(
    'detail',
    { login: 'member', link: `${LINK}/${UNKNOWN_ID}` },
    buildRequestScenes('/announcements'),
  ),
  ...groupScenes('staff', { login: 'staff', link: LINK }, staffScenes),
];
