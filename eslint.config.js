const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Layers of src/, highest first. A layer imports only the layers after it. */
const LAYERS = ['components', 'hooks', 'lib', 'device', 'domain', 'utils'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
    message: `Imports point down only: ${LAYERS.join(' > ')}.`,
  })),
  { target: './src', from: './app', message: 'src/ must not import a route.' },
  {
    target: ['./index.tsx', './app', './src'],
    from: ['./dev', './test', './bench'],
    message: 'Production code must not import development code.',
  },
  {
    target: ['./app', './src/AppRoot.tsx', './src/components', './src/hooks', './src/lib'],
    from: './src/device/adapters',
    message: 'Only index.tsx imports the adapters. Use the DeviceAdapters interface.',
  },
];

const dateFnsBarrel = {
  name: 'date-fns',
  message: 'Import from date-fns/<function>: the barrel adds every function to the bundle.',
};

const missingHermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Date', property: 'parse' },
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((entry) => ({ ...entry, message: 'Hermes lacks this API or implements it in part.' }));

const restrictedSyntax = [
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: 'Property[key.name=/^(fontSize|fontWeight|fontFamily)$/] > Literal',
    message: 'Use theme.typography.',
  },
  {
    selector: 'Property[key.name=/^border.*Radius$/] > Literal',
    message: 'Use theme.radii.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'The app has no web branch. Hand a stand-in in from dev/.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'dist', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript reports these errors, and the rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'max-lines': ['error', 250],
      'no-console': ['error', { allow: ['warn'] }],
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'fetch', 'window', 'document'],
      'no-restricted-imports': ['error', { paths: [dateFnsBarrel] }],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  { files: ['src/constants/theme.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/{lib,domain,utils}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [dateFnsBarrel],
          patterns: [
            {
              regex: '^(react|expo|@react-native|@expo)',
              message: 'lib, domain and utils import no React, React Native or Expo module.',
            },
          ],
        },
      ],
    },
  },
]);
