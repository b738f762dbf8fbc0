import { AppState } from 'react-native';

export const lifecycle = {
  /** @param {(isForeground: boolean) => void} listener */
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
