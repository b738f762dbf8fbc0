import { createSerialExecutor } from '../utils/serialExecutor';
import { deserializeValue, serializeValue } from './storageFormat';

/** Versioned JSON values in one user's namespace of `storage`. Writes take effect in call order. */
export const createUserStorage = (storage, userId) => {
  const keyPrefix = `users/${userId}/`;
  const runSerially = createSerialExecutor();

  const listKeys = async namePrefix =>
    (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix + namePrefix));

  return {
    /** Resolves to null when `name` has no value. */
    readValue: async name => {
      const text = await storage.getItem(keyPrefix + name);
      return text === null ? null : deserializeValue(name, text);
    },
    readValuesByPrefix: async namePrefix => {
      const textsByKey = await storage.getMany(await listKeys(namePrefix));
      return Object.entries(textsByKey).map(([key, text]) =>
        deserializeValue(key.slice(keyPrefix.length), text),
      );
    },
    writeValue: (name, value) =>
      runSerially(() => storage.setItem(keyPrefix + name, serializeValue(value))),
    removeValue: name => runSerially(() => storage.removeItem(keyPrefix + name)),
    removeValuesByPrefix: namePrefix =>
      runSerially(async () => storage.removeMany(await listKeys(namePrefix))),
  };
};
