import { createStore } from 'zustand/vanilla';

import {
  completeDeviceConnection,
  connectDevice,
  disconnectDevice,
  syncDevice,
} from '../api/devices';
import { canSync, createDeviceError, HEALTH_STORE } from '../domain/devices';
import { refetchAfterWrite } from '../offline/cacheUpdates';
import { buildProgressKey } from '../offline/progress/progressQueries';
import { createSerialExecutor } from '../utils/serialExecutor';
import { buildDeviceLinksKey, loadDeviceLinks } from './deviceQueries';
import { clearHealthStoreAccess, connectHealthStore, syncHealthStore } from './healthStoreSync';

/**
 * Runs each provider's operations serially. They never reject: `activityStore` maps a provider to
 * its running `operation` or its last `error`, for automatic and manual syncs alike.
 */
export const createDeviceManager = session => {
  const { adapters, api, queryClient, userId } = session;
  const activityStore = createStore(() => ({}));
  const executors = {};

  const refetchLinks = () =>
    queryClient.invalidateQueries({ queryKey: buildDeviceLinksKey(userId) });

  const runOperation = (provider, operation, action) => {
    executors[provider] ??= createSerialExecutor();
    return executors[provider](async () => {
      activityStore.setState({ [provider]: { operation } });
      const result = await action().then(
        () => ({}),
        error => ({ error }),
      );
      await refetchLinks();
      activityStore.setState({ [provider]: result });
    });
  };

  const importMeasurements = async provider => {
    activityStore.setState({ [provider]: { operation: 'sync' } });
    if (provider === HEALTH_STORE) {
      const link = (await loadDeviceLinks(session)).find(item => item.provider === provider);
      await syncHealthStore(session, link.syncSince);
    } else {
      await syncDevice(api, provider);
    }
    await refetchAfterWrite(queryClient, [buildProgressKey(userId)]);
  };

  const syncProvider = provider =>
    runOperation(provider, 'sync', () => importMeasurements(provider));

  const runFirstSync = async provider => {
    await refetchLinks();
    await importMeasurements(provider);
  };

  return {
    activityStore,
    syncProvider,

    syncIdleLinks: links =>
      links
        .filter(link => canSync(link) && !activityStore.getState()[link.provider]?.operation)
        .forEach(link => syncProvider(link.provider)),

    connectProvider: provider =>
      runOperation(provider, 'connect', async () => {
        if (provider === HEALTH_STORE) {
          await connectHealthStore(session);
          await runFirstSync(provider);
        } else {
          const { authorizationUrl } = await connectDevice(api, provider);
          await adapters.links.openUrl(authorizationUrl);
        }
      }),

    /** Takes the parameters of the link with which the browser returns to the app. */
    completeConnection: ({ provider, completionCode, errorCode }) =>
      runOperation(provider, 'connect', async () => {
        if (!completionCode) {
          throw createDeviceError(errorCode, `Authorization with ${provider} failed`);
        }
        await completeDeviceConnection(api, provider, completionCode);
        await runFirstSync(provider);
      }),

    disconnectProvider: provider =>
      runOperation(provider, 'disconnect', async () => {
        await disconnectDevice(api, provider);
        if (provider === HEALTH_STORE) {
          await clearHealthStoreAccess(session);
        }
      }),
  };
};
