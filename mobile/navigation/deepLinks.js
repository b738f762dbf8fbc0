import { getActionFromState, getStateFromPath } from '@react-navigation/native';

const URL_PREFIX = 'topset://';

const buildScreenConfig = routes =>
  Object.fromEntries(
    Object.entries(routes)
      .filter(([, route]) => route.path || route.routes)
      .map(([name, route]) => [
        name,
        route.routes ? { screens: buildScreenConfig(route.routes) } : route.path,
      ]),
  );

/** Returns the navigation action for a `topset://` URL, or undefined if no route has its path. */
export const resolveDeepLink = (url, routes) => {
  const config = { screens: buildScreenConfig(routes) };
  const state =
    url.startsWith(URL_PREFIX) && getStateFromPath(url.slice(URL_PREFIX.length), config);
  return state && state.routes[0].name in config.screens
    ? getActionFromState(state, config)
    : undefined;
};
