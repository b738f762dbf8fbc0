// Dates in tests must not depend on the machine's time zone.
process.env.TZ = 'UTC';

// These packages publish JSX, Flow or ES modules, which Jest cannot load untransformed.
const UNTRANSPILED_PACKAGES = ['@?react-native[^/]*', '@react-navigation', 'uuid'];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.js'],
  testTimeout: 120_000,
};
