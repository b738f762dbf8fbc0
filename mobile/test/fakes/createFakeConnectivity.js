import { createEmitter } from './createEmitter';

export const createFakeConnectivity = () => {
  const emitter = createEmitter();
  let isOnline = true;
  return {
    subscribe: listener => {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    setOnline: value => {
      isOnline = value;
      emitter.emit(isOnline);
    },
  };
};
