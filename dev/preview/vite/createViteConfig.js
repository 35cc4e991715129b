import path from 'node:path';
import { createBabelPlugin } from './reactNativeBabel.js';

const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, '..');

// Libraries ship their browser builds as `.web.*` files.
const EXTENSIONS = [
  ...['.web.js', '.web.ts', '.web.tsx'],
  ...['.js', '.jsx', '.mjs', '.ts', '.tsx', '.json'],
];

const LIBRARY_OPTIONS = {
  // React Native libraries publish JSX in .js files.
  moduleTypes: { '.js': 'jsx' },
  // expo-modules-core re-exports types as if they were values.
  shimMissingExports: true,
};

/** `mode` is 'development' for the dev server and 'production' for a build. */
export function createViteConfig(mode) {
  const define = {
    // With __DEV__, Expo opens sockets to Metro, and their pending handshakes block the app's.
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    'process.env.NODE_ENV': JSON.stringify(mode),
    'process.env': '{}',
  };

  return {
    configFile: false,
    mode,
    root: PREVIEW_DIRECTORY,
    base: '/preview/',
    appType: 'mpa',
    cacheDir: path.join(PREVIEW_DIRECTORY, '../.cache/vite'),
    logLevel: 'error',
    clearScreen: false,
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    plugins: [createBabelPlugin()],
    optimizeDeps: {
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      rolldownOptions: {
        ...LIBRARY_OPTIONS,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createBabelPlugin()],
      },
    },
    build: {
      minify: false,
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        ...LIBRARY_OPTIONS,
        input: ['index.html', 'phone.html'].map(name =>
          path.join(PREVIEW_DIRECTORY, name),
        ),
      },
    },
  };
}
