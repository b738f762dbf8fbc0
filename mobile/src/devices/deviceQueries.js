import { fetchDeviceLinks } from '../api/devices';
import { HEALTH_STORE } from '../domain/devices';
import { buildMemberKey } from '../offline/queryKeys';
import { hasHealthStoreAccess } from './healthStoreSync';

/** A health store link that was made on another phone is reported as not connected. */
export const loadDeviceLinks = async session => {
  const { items } = await fetchDeviceLinks(session.api);
  const hasAccess = await hasHealthStoreAccess(session);
  return items.map(link =>
    link.provider === HEALTH_STORE && !hasAccess ? { ...link, status: null } : link,
  );
};

export const buildDeviceLinksKey = userId => buildMemberKey(userId, 'deviceLinks');
