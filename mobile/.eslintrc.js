const CLOCK_MESSAGE = 'Read the current time through moment(), which uses the clock adapter.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/', '*.d.ts'],
  env: { es2022: true },
  settings: {
    // Unlike the default resolver, this one reads the `exports` field of package.json.
    'import/resolver': {
      typescript: { extensions: ['.js', '.ios.js', '.json', '.ts', '.tsx', '.d.ts'] },
    },
    'import/ignore': ['node_modules', '\\.(css|json)$'],
  },
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    // There is no type checker, so these rules verify every import.
    'import/default': 'error',
    'import/export': 'error',
    'import/named': 'error',
    'import/namespace': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-unresolved': 'error',
    'no-restricted-syntax': [
      'error',
      {
        selector: "MemberExpression[object.name='Date'][property.name='now']",
        message: CLOCK_MESSAGE,
      },
      { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: CLOCK_MESSAGE },
    ],
  },
  overrides: [
    {
      // The source has no Flow annotations, so ESLint's own parser replaces Babel's.
      files: ['*.js'],
      parser: 'espree',
      parserOptions: { ecmaVersion: 'latest' },
      rules: { 'ft-flow/define-flow-type': 'off', 'ft-flow/use-flow-type': 'off' },
    },
    {
      files: ['src/services/**', 'dev/**', 'test/**'],
      rules: { 'no-restricted-syntax': 'off' },
    },
    { files: ['dev/**', 'test/browser/**'], env: { browser: true, node: true } },
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
