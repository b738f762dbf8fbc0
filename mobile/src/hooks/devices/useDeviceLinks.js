import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../../context/SessionContext';
import { buildDeviceLinksKey, loadDeviceLinks } from '../../devices/deviceQueries';

export const useDeviceLinks = () => {
  const session = useSession();
  return useQuery({
    queryKey: buildDeviceLinksKey(session.userId),
    queryFn: () => loadDeviceLinks(session),
  });
};

/** Returns `{operation, error}`, where `operation` is 'connect', 'sync', 'disconnect' or undefined. */
export const useDeviceActivity = provider =>
  useStore(useSession().deviceManager.activityStore, state => state[provider]) ?? {};

/** Syncs every connected provider at launch and whenever the app returns to the foreground. */
export const useForegroundSync = () => {
  const { adapters, deviceManager } = useSession();
  const { refetch } = useDeviceLinks();

  useEffect(() => {
    let isMounted = true;
    const syncLinks = async () => {
      const { data, isSuccess } = await refetch({ cancelRefetch: false });
      if (isMounted && isSuccess) {
        deviceManager.syncIdleLinks(data);
      }
    };
    syncLinks();
    const unsubscribe = adapters.lifecycle.subscribe(isForeground => isForeground && syncLinks());
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [adapters, deviceManager, refetch]);
};
