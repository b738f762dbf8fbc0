import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../src/context/AdaptersContext';

/** Holds the latest incoming link until a navigator handles it, which can be after sign-in. */
export const usePendingLink = () => {
  const { links } = useAdapters();
  const [url, setUrl] = useState(null);

  useEffect(() => {
    links.getInitialUrl().then(initialUrl => setUrl(current => current ?? initialUrl));
    return links.subscribe(setUrl);
  }, [links]);

  return { url, clearLink: useCallback(() => setUrl(null), []) };
};
