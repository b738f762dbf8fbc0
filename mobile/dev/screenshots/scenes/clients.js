import { pressButton } from '../pageActions.js';
import { LONG_NAME } from '../profileOverrides.js';
import { buildClientLink, buildStateScenes, EMPTY_PAGE, groupScenes } from '../sceneBuilders.js';

const answerWithLongName = async tools => {
  const [first] = (await tools.callApi('coach', 'GET', '/clients')).items;
  const client = { ...first, name: LONG_NAME };
  await tools.answerRequests(/^\/clients$/, { items: [client], nextCursor: null });
  await tools.answerRequests('/clients/', client);
};

const openInactiveClient = page => page.getByText('No plan').first().click();

const openInactiveClientView = title => async page => {
  await openInactiveClient(page);
  await page.getByText(title, { exact: true }).click();
};

const scenes = [
  { name: 'list' },
  { name: 'overview', link: buildClientLink() },
  { name: 'assign', link: buildClientLink(), prepare: page => pressButton(page, 'Assign a plan') },
  { name: 'no-plan', prepare: openInactiveClient },
  { name: 'no-access', link: buildClientLink('', 'newMember') },
  { name: 'workouts', link: buildClientLink('/workouts') },
  { name: 'bests', link: buildClientLink('/bests') },
  { name: 'calendar', link: buildClientLink('/schedule') },
  { name: 'long-name', setUp: answerWithLongName },
  {
    name: 'long-name-overview',
    setUp: answerWithLongName,
    prepare: page => page.getByText(LONG_NAME).click(),
  },
  { name: 'no-match', prepare: page => page.getByRole('searchbox').fill('quentin') },
  {
    name: 'empty',
    setUp: tools => tools.answerRequests('/clients', EMPTY_PAGE),
  },
  ...buildStateScenes('/clients'),
  ...groupScenes('overview', { link: buildClientLink() }, buildStateScenes('/clients')),
  { name: 'workouts-empty', prepare: openInactiveClientView('Workouts') },
  { name: 'bests-empty', prepare: openInactiveClientView('Personal bests') },
];

export default scenes.map(scene => ({ login: 'coach', ...scene }));
