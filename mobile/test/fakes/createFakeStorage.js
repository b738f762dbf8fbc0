export const createFakeStorage = () => {
  const values = new Map();
  const readValue = key => values.get(key) ?? null;
  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => {
      if (typeof value !== 'string') {
        throw new TypeError(`value of key ${key} must be a string, got ${typeof value}`);
      }
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readValue(key)])),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
};
