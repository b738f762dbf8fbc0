import { createEmitter } from './createEmitter';

export const createFakeLinks = () => {
  const { subscribe, emit } = createEmitter();
  let initialUrl = null;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe,
    openUrl: jest.fn(async () => {}),
    setInitialUrl: url => {
      initialUrl = url;
    },
    receiveUrl: emit,
  };
};
