const androidPreset = require('jest-expo/android/jest-preset');

const esmPackages = [
  '@formatjs',
  '@iconify-icons',
  '@kayahr',
  'color',
  'fast-check',
  'jotai',
  'kysely',
  'pure-rand',
].join('|');
const roots = ['dev', 'modules', 'plugins', 'scripts', 'src', 'test'].map(
  (directory) => `<rootDir>/${directory}`,
);
const [presetPattern, ...otherPresetPatterns] = androidPreset.transformIgnorePatterns;

module.exports = {
  // The first test that renders the app transforms every route.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: [`/node_modules/(?!${esmPackages})`],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/android',
      resolver: 'react-native-reanimated/jest/resolver',
      roots,
      setupFiles: ['<rootDir>/test/setup-screens.ts'],
      testMatch: ['**/*.test.tsx'],
      transformIgnorePatterns: [
        presetPattern.replace('(.pnpm|', `(${esmPackages}|`),
        ...otherPresetPatterns,
      ],
    },
  ],
};
