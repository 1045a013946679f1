import { defineConfig } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import {
  MISSING_ITERATOR_HELPERS,
  MISSING_METHODS,
  MISSING_STATICS,
} from './scripts/hermesGaps.js';

// Imports point down this list only.
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/services'],
  ['src/store'],
  ['src/formats'],
  ['src/calendar'],
  ['src/i18n', 'src/theme', 'src/device'],
  ['src/utils'],
];
const OUTSIDE_DEVICE = LAYERS.flat().filter((folder) => folder !== 'src/device');

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: OUTSIDE_DEVICE, from: 'src/device', message: 'An entry point hands the device in.' },
  { target: 'src/device', from: ['src/i18n', 'src/theme'] },
  { target: ['app', 'src', 'server', 'index.js'], from: ['dev', 'test', 'bench'] },
];

const DEVICE_LIBRARIES = [
  '@sentry',
  'expo-background-task',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-localization',
  'expo-media-library',
  'expo-notifications',
  'expo-print',
  'expo-sharing',
  'expo-sqlite',
  'expo-task-manager',
  'expo-widgets',
  'idb',
  'react-native-android-widget',
];
const DEVICE_LIBRARY = `^(${DEVICE_LIBRARIES.join('|')})\\b`;
const ONLY_IN_DEVICE = 'Only src/device uses this library.';
const LAZY_DEVICE_LIBRARY = {
  selector: `ImportExpression[source.value=/${DEVICE_LIBRARY}/]`,
  message: ONLY_IN_DEVICE,
};

const MISSING_ON_HERMES = [
  // Valibot has a `union` of its own.
  ...Object.values(MISSING_METHODS)
    .flat()
    .map((property) => ({ property, allowObjects: ['v'] })),
  ...Object.entries(MISSING_STATICS).flatMap(([object, names]) =>
    names.map((property) => ({ object, property })),
  ),
].map((entry) => ({ ...entry, message: 'Hermes lacks it.' }));

const ITERATOR_HELPER = {
  selector:
    `MemberExpression[property.name=/^(${MISSING_ITERATOR_HELPERS.join('|')})$/]` +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([object.callee.object.name="Object"])',
  message: 'Hermes lacks iterator helpers. Spread into an array first.',
};

const DROPPED_ERROR = {
  selector:
    'CatchClause[param=null], CallExpression[callee.property.name="catch"] > :function[params.length=0]',
  message: 'Hand the error to app.report, or say why it is expected.',
};

const PHONE_GLOBALS = [
  'AbortController',
  'clearTimeout',
  'fetch',
  'process',
  'setTimeout',
  'TextDecoder',
  'TextEncoder',
];

// Expo's rules allow a browser's thousand globals everywhere. A slip such as `name` or `event`
// would pass and then crash a phone, and the import rules copy the whole list for each import.
const forPhones = (config) =>
  config.languageOptions?.globals?.document === undefined
    ? config
    : {
        ...config,
        languageOptions: {
          globals: Object.fromEntries(PHONE_GLOBALS.map((name) => [name, false])),
        },
      };

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'ios/', 'android/'] },
  expo.map(forPhones),
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': ['error', { zones }],
      // The resolver predates package exports; the bundler and Node check those imports.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: ['app/**', 'src/**', 'dev/**', 'index.js'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES,
        { property: 'absoluteFillObject', message: 'Only the web has it. Use absoluteFill.' },
      ],
      'no-restricted-syntax': ['error', ITERATOR_HELPER],
    },
  },
  {
    files: OUTSIDE_DEVICE.map((folder) => `${folder}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: DEVICE_LIBRARY, message: ONLY_IN_DEVICE }] },
      ],
      'no-restricted-syntax': ['error', ITERATOR_HELPER, LAZY_DEVICE_LIBRARY],
      'no-restricted-globals': ['error', 'fetch'],
    },
  },
  {
    files: ['app/**', 'src/{components,hooks,services,store}/**'],
    rules: {
      'no-restricted-syntax': ['error', ITERATOR_HELPER, LAZY_DEVICE_LIBRARY, DROPPED_ERROR],
    },
  },
  {
    files: [
      '**/*.web.js',
      'src/device/indexed*.js',
      'dev/standIns/**',
      'test/browser/**',
      'bench/{peers/index,support/probe}.js',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    // Nothing imports a test file, and walking the graph from each is the slowest part of linting.
    ignores: ['**/*.{test,spec}.js'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    // Node runs these layers as they are, and it needs the file extension.
    files: ['src/{services,store,formats,calendar,i18n,utils}/**'],
    rules: { 'import/extensions': ['error', 'ignorePackages'] },
  },
  {
    files: ['{test,bench,server,scripts,plugins}/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
