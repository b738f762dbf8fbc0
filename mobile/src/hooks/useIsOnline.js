import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = listener => onlineManager.subscribe(listener);

export const useIsOnline = () =>
  useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
