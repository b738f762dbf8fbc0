import NetInfo from '@react-native-community/netinfo';

export const connectivity = {
  /**
   * Reports the current state, then every change. An unknown state (null) counts as online, so
   * that requests are still attempted.
   *
   * @param {(isOnline: boolean) => void} listener
   */
  subscribe: listener =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
