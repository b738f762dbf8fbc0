import { focusManager, onlineManager } from '@tanstack/react-query';
import moment from 'moment';
import { createContext, useContext, useLayoutEffect } from 'react';

const AdaptersContext = createContext(null);

/** Provides the device adapters and makes them the source of time, connectivity and focus for libraries. */
export const AdaptersProvider = ({ adapters, children }) => {
  useLayoutEffect(() => {
    moment.now = () => adapters.clock.getTime();
    onlineManager.setEventListener(setOnline => adapters.connectivity.subscribe(setOnline));
    focusManager.setEventListener(setFocused => adapters.lifecycle.subscribe(setFocused));
  }, [adapters]);

  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
};

export const useAdapters = () => useContext(AdaptersContext);
