export const EMPTY_PAGE = { items: [], nextCursor: null };
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

export const OFFLINE_SCENE = { name: 'offline', prepare: (page, tools) => tools.goOffline() };

/** The loading and error scenes of a screen whose requests match `pattern`. */
export const buildRequestScenes = pattern => [
  { name: 'loading', setUp: tools => tools.stallRequests(pattern) },
  { name: 'error', setUp: tools => tools.failRequests(pattern) },
];

export const buildStateScenes = pattern => [...buildRequestScenes(pattern), OFFLINE_SCENE];

export const groupScenes = (prefix, defaults, scenes) =>
  scenes.map(scene => ({ ...defaults, ...scene, name: `${prefix}-${scene.name}` }));

/** Returns a scene's `link` to a coach's view of the user `login`. */
export const buildClientLink =
  (suffix = '', login = 'member') =>
  async tools =>
    `topset://clients/${(await tools.callApi(login, 'GET', '/me')).id}${suffix}`;
