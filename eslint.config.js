const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** The other directories of src/ that each directory may import. */
const ALLOWED_IMPORTS = {
  app: ['features'],
  features: ['ui', 'i18n', 'use-cases', 'database', 'services', 'domain'],
  ui: ['i18n', 'domain'],
  i18n: ['domain'],
  'use-cases': ['i18n', 'database', 'services', 'domain'],
  device: ['database', 'services', 'domain'],
  services: ['database', 'domain'],
  database: ['domain'],
  domain: [],
};
const layers = Object.keys(ALLOWED_IMPORTS);
const layerZones = layers.map((layer) => ({
  target: `./src/${layer}`,
  from: layers
    .filter((other) => other !== layer && !ALLOWED_IMPORTS[layer].includes(other))
    .map((other) => `./src/${other}`),
  message: 'Imports point one way; see docs/architecture.md.',
}));

const AD_MESSAGE = 'Code that calls the ad SDK must have no access to app data.';
const AD_PACKAGES = ['expo-constants', 'react', 'react-native-google-mobile-ads'];

const HERMES_MESSAGE = 'Hermes does not implement this API, although Node and Chromium do.';
const MISSING_HERMES_GLOBALS = ['Buffer', 'Temporal', 'WebAssembly', 'crypto', 'document'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'toHex' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Uint8Array', property: 'fromHex' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

module.exports = defineConfig([
  globalIgnores(['android', 'artifacts', 'dev/public', '**/.expo', '**/dist']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // The type checker covers these rules, which parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.{integration,test}.{ts,tsx}', 'e2e/**', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'modules/**/*.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.{integration,test}.{ts,tsx}'],
    rules: {
      // Message text, addresses and amounts must never reach a log.
      'no-console': 'error',
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./index.ts', './modules', './src'],
              from: ['./dev', './e2e', './scripts', './test'],
              message: 'The phone bundle must not contain development code.',
            },
            {
              target: layers.filter((layer) => layer !== 'device').map((layer) => `./src/${layer}`),
              from: './modules',
              message: 'Only src/device calls native modules; use an interface from src/services.',
            },
            {
              target: './src/device/ads',
              from: './src',
              except: ['./device/ads', './services/ads.ts'],
              message: AD_MESSAGE,
            },
            {
              target: './src/device/ads',
              from: './modules',
              message: AD_MESSAGE,
            },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          allowTypeImports: true,
          message: 'Import date-fns/<function>; the index adds 300 modules to the phone bundle.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/device/ads/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: `^(?!\\.|(${AD_PACKAGES.join('|')})$)`, message: AD_MESSAGE }] },
      ],
    },
  },
]);
