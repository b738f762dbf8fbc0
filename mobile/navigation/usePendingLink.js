import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../src/context/AdaptersContext';

/** Holds the latest incoming link until a navigator handles it, which can be after sign-in. */
export const usePendingLink = () => {
  const { links, notifications } = useAdapters();
  const [url, setUrl] = useState(null);

  useEffect(() => {
    const unsubscribeCallbacks = [links, notifications].map(source => {
      source.getInitialUrl().then(initialUrl => setUrl(current => current ?? initialUrl));
      return source.subscribe(setUrl);
    });
    return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
  }, [links, notifications]);

  return { url, clearLink: useCallback(() => setUrl(null), []) };
};
