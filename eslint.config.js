import js from '@eslint/js';
import reactNativePreset from '@react-native/eslint-config/flat';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import globals from 'globals';

const PRODUCT_WORKSPACES = ['app', 'server', 'console', 'rules'];
const PRODUCT_FILES = [
  'app/{index.js,App.jsx}',
  '{app,server,console,rules}/src/**',
  'server/migrations/**',
];

// A server feature imports only from its own tier and the tiers after it.
const SERVER_FEATURE_TIERS = [
  ['account', 'moderation', 'safety'],
  ['discover'],
  ['cheers', 'events', 'mums', 'meetings', 'sign-in'],
  ['members', 'chat'],
  ['cities', 'photos', 'purchases', 'notifications'],
];

const NATIVE_ONLY_PACKAGES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-firebase/*',
  'expo-file-system',
  'react-native-camera-kit',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-modal-datetime-picker',
];

const BARREL_PACKAGES = [
  '@expo-google-fonts/nunito-sans',
  'date-fns',
  'date-fns/locale',
];

const toFeaturePath = name => `./server/src/features/${name}`;

const tierZones = SERVER_FEATURE_TIERS.slice(1).map((tier, index) => ({
  target: tier.map(toFeaturePath),
  from: SERVER_FEATURE_TIERS.slice(0, index + 1)
    .flat()
    .map(toFeaturePath),
  message: 'A server feature must not import from a higher tier.',
}));

const workspaceZones = PRODUCT_WORKSPACES.map(workspace => ({
  target: `./${workspace}`,
  from: [
    ...PRODUCT_WORKSPACES.filter(
      name => name !== workspace && name !== 'rules',
    ),
    'dev',
    'e2e',
    'bench',
    `${workspace}/test`,
  ].map(directory => `./${directory}`),
  message: 'Product code imports only its own source and @amikina/rules.',
}));

export default [
  {
    ignores: [
      '**/{dist,coverage,test-results,playwright-report,.data,.cache}/',
      'app/{android,ios}/',
    ],
  },
  js.configs.recommended,
  ...reactNativePreset,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: {
      globals: globals.es2025,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
        },
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.js', '.jsx', '.json'] }),
      ],
    },
    rules: {
      curly: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^(?!\\.|@amikina/)'] }],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: [
      '*.js',
      'app/*.config.js',
      'app/test/**',
      'rules/test/**',
      '{server,dev,e2e,bench}/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{console,dev,e2e,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: PRODUCT_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [...workspaceZones, ...tierZones],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
          message:
            'Product code has no development branch; inject the dependency from the entry point.',
        },
      ],
    },
  },
  {
    files: ['app/App.jsx', 'app/src/**'],
    ignores: ['app/src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_PACKAGES.map(name => ({
            name,
            message: 'Import a subpath; Metro does no tree shaking.',
          })),
          patterns: [
            {
              group: [...NATIVE_ONLY_PACKAGES, '**/device/*'],
              message:
                'Native-only code is injected through the services prop.',
            },
          ],
        },
      ],
      'react-native/no-color-literals': 'error',
    },
  },
];
