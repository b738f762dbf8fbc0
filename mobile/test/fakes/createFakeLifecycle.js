import { createEmitter } from './createEmitter';

export const createFakeLifecycle = () => {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setForeground: emit };
};
