import { defineConfig, transformWithOxc } from 'vite';

// Libraries keep their browser implementations in `.web.js` files.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];
const PACKAGES_WITH_JSX = ['calendars', 'qrcode-svg', 'swipe-gestures'];

/** React Native code has JSX in `.js` files, which Vite parses as plain JavaScript. */
const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.js$/,
        exclude: new RegExp(`node_modules/(?!react-native-(${PACKAGES_WITH_JSX.join('|')})/)`),
      },
    },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite',
  appType: 'mpa',
  clearScreen: false,
  plugins: [jsxPlugin],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, resolve: { extensions: EXTENSIONS } },
  },
  build: {
    // As on a phone, fonts and images must be available offline.
    assetsInlineLimit: Infinity,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: `${import.meta.dirname}/app.html` },
  },
}));
