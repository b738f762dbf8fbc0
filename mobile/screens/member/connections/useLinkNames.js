import { useDeviceLinks } from '../../../src/hooks/devices/useDeviceLinks';
import { useProviderDetails } from './providerDetails';

/** Returns the provider names of the links that satisfy `predicate`. */
export const useLinkNames = predicate => {
  const { data: links = [] } = useDeviceLinks();
  const detailsByProvider = useProviderDetails();
  return links.filter(predicate).map(link => detailsByProvider[link.provider].name);
};
