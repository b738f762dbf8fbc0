import moment from 'moment';
import { useEffect, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';

/** Returns epoch milliseconds, updated every `intervalMs` and when the app returns to the foreground. */
export const useCurrentTime = intervalMs => {
  const { lifecycle } = useAdapters();
  const [currentTime, setCurrentTime] = useState(() => moment().valueOf());

  useEffect(() => {
    const updateTime = () => setCurrentTime(moment().valueOf());
    const intervalId = setInterval(updateTime, intervalMs);
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [intervalMs, lifecycle]);

  return currentTime;
};
