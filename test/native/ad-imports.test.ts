import { spawnSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './native-projects';

const ALLOWED_IMPORTS = ['../../services/ads', './ad-consent', 'react-native-google-mobile-ads'];
const RESTRICTED_IMPORTS = [
  '../../../modules/contacts/contacts-module',
  '../../database/settings',
  '../../services/services',
  '../secure-store',
  'expo-location',
  'expo-sqlite',
];

/** Lints one import per line, as the content of the ad component's file. */
function listReportedImports(specifiers) {
  const { stdout } = spawnSync(
    'node_modules/.bin/eslint',
    ['--stdin', '--stdin-filename', 'src/device/ads/ad-banner.tsx', '--format', 'json'],
    {
      cwd: ROOT_DIRECTORY,
      encoding: 'utf8',
      input: specifiers.map((specifier) => `import '${specifier}';\n`).join(''),
    },
  );
  const [{ messages }] = JSON.parse(stdout);
  return messages
    .filter(({ message }) => message.includes('no access to app data'))
    .map(({ line }) => specifiers[line - 1]);
}

test('the lint rule reports exactly the imports that give ad code access to app data', () => {
  const reportedImports = listReportedImports([...ALLOWED_IMPORTS, ...RESTRICTED_IMPORTS]);

  expect(reportedImports).toEqual(RESTRICTED_IMPORTS);
});
