module.exports = {
  dependencies: {
    // Only the HealthKit library uses Nitro, so Android need not compile or load its C++ runtime.
    'react-native-nitro-modules': { platforms: { android: null } },
  },
};
