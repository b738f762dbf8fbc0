import { pressButton } from '../pageActions.js';

const LONG_NAME = 'Alexandra Wilhelmina Papadopoulou-Whitfield de la Torre Vega';

const buildClientLink =
  (suffix = '', login = 'member') =>
  async tools =>
    `topset://clients/${(await tools.callApi(login, 'GET', '/me')).id}${suffix}`;

const answerWithLongName = async tools => {
  const [first] = (await tools.callApi('coach', 'GET', '/clients')).items;
  const client = { ...first, name: LONG_NAME };
  await tools.answerRequests(/^\/clients$/, { items: [client], nextCursor: null });
  await tools.answerRequests('/clients/', client);
};

const scenes = [
  { name: 'list' },
  { name: 'overview', link: buildClientLink() },
  { name: 'assign', link: buildClientLink(), prepare: page => pressButton(page, 'Assign a plan') },
  { name: 'no-plan', prepare: page => page.getByText('No plan').first().click() },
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
    setUp: tools => tools.answerRequests('/clients', { items: [], nextCursor: null }),
  },
  { name: 'loading', setUp: tools => tools.stallRequests('/clients') },
  { name: 'error', setUp: tools => tools.failRequests('/clients') },
  { name: 'offline', prepare: (page, tools) => tools.goOffline() },
];

export default scenes.map(scene => ({ login: 'coach', ...scene }));
