// The prefix separates the app's keys from those of the other stand-ins in localStorage.
const KEY_PREFIX = 'storage:';

const readValue = key => localStorage.getItem(KEY_PREFIX + key);
const removeValue = key => localStorage.removeItem(KEY_PREFIX + key);

export const storage = {
  getItem: async key => readValue(key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async key => removeValue(key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
  getMany: async keys => Object.fromEntries(keys.map(key => [key, readValue(key)])),
  removeMany: async keys => keys.forEach(removeValue),
};
