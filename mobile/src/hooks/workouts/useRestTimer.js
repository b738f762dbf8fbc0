import moment from 'moment';
import { useEffect } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { useCurrentTime } from '../useCurrentTime';
import { useDraftActions } from './useWorkoutDraft';

const TICK_INTERVAL_MS = 500;

export const useRemainingRestSeconds = restEndsAt =>
  Math.max(Math.round((restEndsAt - useCurrentTime(TICK_INTERVAL_MS)) / 1000), 0);

/** Ends the rest at `restEndsAt`, with a haptic unless that time passed while the app was closed. */
export const useRestCompletion = restEndsAt => {
  const { haptics } = useAdapters();
  const { endRest } = useDraftActions();

  useEffect(() => {
    if (restEndsAt === null) {
      return undefined;
    }
    const remainingMs = restEndsAt - moment().valueOf();
    const timeoutId = setTimeout(() => {
      endRest();
      if (remainingMs > 0) {
        haptics.playSuccess();
      }
    }, remainingMs);
    return () => clearTimeout(timeoutId);
  }, [restEndsAt, endRest, haptics]);
};
