import { useAdapters } from '../../../src/context/AdaptersContext';
import { HEALTH_STORE } from '../../../src/domain/devices';

const ALL_METRICS_TEXT = 'Weight, body fat, resting pulse';

export const OAUTH_PROVIDERS = {
  fitbit: { name: 'Fitbit', icon: 'watch', metricsText: ALL_METRICS_TEXT },
  withings: { name: 'Withings', icon: 'scale', metricsText: 'Weight and body fat' },
};

const HEALTH_STORES = {
  healthKit: {
    name: 'Apple Health',
    deniedMessage:
      'Topset found nothing to read. Either access wasn’t allowed, or Apple Health has no weight, body fat or resting pulse yet.',
    unavailableMessage: 'Apple Health isn’t available on this device.',
  },
  healthConnect: {
    name: 'Health Connect',
    deniedMessage: 'Access wasn’t allowed. Allow Topset in Health Connect, then try again.',
    unavailableMessage:
      'Health Connect isn’t available on this phone. Install or update it in Google Play, then try again.',
  },
};

/** Maps each provider to its name, icon and texts on this phone. */
export const useProviderDetails = () => {
  const { healthStore } = useAdapters();
  return {
    [HEALTH_STORE]: {
      icon: 'heart',
      metricsText: ALL_METRICS_TEXT,
      ...HEALTH_STORES[healthStore.kind],
    },
    ...OAUTH_PROVIDERS,
  };
};
