const androidPreset = require('jest-expo/android/jest-preset');

const esmPackages = [
  '@formatjs',
  '@iconify-icons',
  '@kayahr',
  'fast-check',
  'jotai',
  'kysely',
  'pure-rand',
].join('|');
const roots = ['dev', 'modules', 'plugins', 'scripts', 'src', 'test'].map(
  (directory) => `<rootDir>/${directory}`,
);
const [presetPattern, ...otherPresetPatterns] = androidPreset.transformIgnorePatterns;
const nodeProject = {
  roots,
  transform: { '\\.[jt]s$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!${esmPackages})`],
};

module.exports = {
  // The first test that renders the app transforms every route.
  testTimeout: 180_000,
  projects: [
    { ...nodeProject, displayName: 'logic', testMatch: ['**/*.test.ts'] },
    // These call tshark, rclone and 7-Zip.
    { ...nodeProject, displayName: 'integration', testMatch: ['**/*.integration.ts'] },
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
