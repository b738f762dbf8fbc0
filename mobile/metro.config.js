const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a new value must invalidate the transform cache.
  cacheVersion: `TOPSET_SERVER_URL=${process.env.TOPSET_SERVER_URL}`,
});
