const { defineConfig, globalIgnores } = require('eslint/config');
const universeNative = require('eslint-config-universe/flat/native');
const universeNode = require('eslint-config-universe/flat/node');

/** Ordered from top to bottom: a layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'pdf', 'domain', 'types'];
const SUPPORT_DIRECTORIES = ['utils', 'constants', 'config', 'locales'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks', 'scripts'];

const NATIVE_CAPABILITY_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-asset',
  'expo-audio',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-network',
  'expo-print',
  'expo-sharing',
  'react-native-share',
];

const HERMES_MESSAGE = 'Hermes does not implement this API on both platforms.';
const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      ...MISSING_INTL_CONSTRUCTORS.map((property) => ({ object: 'Intl', property })),
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      // Iterator helpers, such as map.values().filter(...).
      "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
      'Property[key.name=/^(signDisplay|notation)$/]',
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
};

function createImportRules(forbiddenDirectories, forbiddenModules) {
  const directories = [...forbiddenDirectories, ...TOOLING_DIRECTORIES].join('|');
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: forbiddenModules.map((name) => ({
          name,
          message: 'Only services/device imports native capability modules.',
        })),
        patterns: [
          { regex: `^~/(${directories})/`, message: 'Imports point down the layers only.' },
          { regex: '^\\.\\./', message: 'Import other directories through the ~/ alias.' },
        ],
      },
    ],
  };
}

const layersAboveServices = LAYERS.slice(0, LAYERS.indexOf('services'));

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'server/',
    'ios/',
    'android/',
    '**/generated/',
    'test-results/',
    'playwright-report/',
  ]),
  universeNative,
  { files: ['**/*.config.js'], extends: [universeNode] },
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // `prettier --check` covers formatting; `void` marks a promise that reports its own errors.
    rules: { 'prettier/prettier': 'off', 'no-void': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  ...LAYERS.map((layer, index) => ({
    files: [`${layer}/**`],
    rules: {
      ...hermesRules,
      ...createImportRules(LAYERS.slice(0, index), NATIVE_CAPABILITY_MODULES),
    },
  })),
  {
    files: SUPPORT_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: { ...hermesRules, ...createImportRules(LAYERS.slice(0, -1), NATIVE_CAPABILITY_MODULES) },
  },
  { files: ['services/device/**'], rules: createImportRules(layersAboveServices, []) },
  { files: ['index.tsx', 'AppRoot.tsx'], rules: createImportRules([], NATIVE_CAPABILITY_MODULES) },
]);
