import { camelCase, pick } from 'es-toolkit';

import appConfig from '../../app.config';
import { parseAddress } from '../../src/domain/addresses/parse-address';
import englishNotifications from '../../src/i18n/locales/en/notifications.json';
import { PERMISSION_NAMES } from '../../src/services/permissions';
import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme';
import {
  findContractType,
  getPropertyType,
  listPropertyNames,
  listStringLiterals,
  listUnionMembers,
} from './contract-types';
import { findFiles, listMatches, readText, ROOT_DIRECTORY } from './native-projects';

function readModuleFile(pathSuffix) {
  return readText(findFiles(ROOT_DIRECTORY, `modules/telephony/android/src/**/${pathSuffix}`)[0]);
}

/** Maps `<color name="theme_on_primary">` to the key `onPrimary`. */
function readResourceValues(pathSuffix) {
  const matches = readModuleFile(pathSuffix).matchAll(/name="[a-z]+_(\w+)">([^<]+)</g);
  return Object.fromEntries([...matches].map(([, name, value]) => [camelCase(name), value]));
}

test('queues each variant of TelephonyEventPayload with exactly its keys', () => {
  const expectedKeys = listUnionMembers(findContractType('TelephonyEventPayload')).map(
    (variant) => [
      listStringLiterals(getPropertyType(variant, 'type'))[0],
      listPropertyNames(variant),
    ],
  );

  const kotlinKeys = listMatches(readModuleFile('EventPayloads.kt'), /mapOf\(([\s\S]*?)\)$/gm).map(
    (entries) => [
      listMatches(entries, /"type" to "(\w+)"/g)[0],
      listMatches(entries, /"(\w+)" to /g).sort(),
    ],
  );

  expect(Object.fromEntries(kotlinKeys)).toEqual(Object.fromEntries(expectedKeys));
});

test.each([
  ['TransportErrors.kt', ['TransportError']],
  ['ColumnValues.kt', ['MessageBox', 'DeliveryStatus']],
])('%s uses exactly the values of %j', (fileName, typeNames) => {
  const expectedValues = typeNames.flatMap((name) => listStringLiterals(findContractType(name)));

  expect(new Set(listMatches(readModuleFile(fileName), /"(\w+)"/g))).toEqual(
    new Set(expectedValues),
  );
});

test('has a constant for each PermissionName', () => {
  expect(listMatches(readModuleFile('PermissionName.kt'), /"(\w+)"/g)).toEqual(PERMISSION_NAMES);
});

test('reads each notification label by its key', () => {
  expect(listMatches(readModuleFile('NotificationPreferences.kt'), /"(\w+)", R\.string/g)).toEqual(
    Object.keys(englishNotifications.labels),
  );
});

test('defaults to the English labels', () => {
  expect(readResourceValues('values/strings.xml')).toEqual(englishNotifications.labels);
});

test.each([
  ['values', LIGHT_THEME],
  ['values-night', DARK_THEME],
])("has the theme's colors in %s", (directoryName, theme) => {
  const colors = readResourceValues(`${directoryName}/colors.xml`);

  expect(colors).toEqual(pick(theme.colors, Object.keys(readResourceValues('values/colors.xml'))));
});

test('starts the task keys that JavaScript registers', () => {
  const entrySource = readText(ROOT_DIRECTORY, 'index.ts');

  expect(listMatches(readModuleFile('HeadlessTask.kt'), /[A-Z]\("(\w+)"/g)).toEqual(
    listMatches(entrySource, /registerHeadlessTask\('(\w+)'/g),
  );
});

test('escapes the marker that the installed expo-modules-core uses', () => {
  const [marker] = listMatches(readModuleFile('ExpoMarker.kt'), /EXPO_MARKER = "(.+)"/g);
  const [converterPath] = findFiles(
    ROOT_DIRECTORY,
    'node_modules/expo-modules-core/android/src/**/FollyDynamicExtensionConverter.kt',
  );

  expect(readText(converterPath)).toContain(`DYNAMIC_EXTENSION_PREFIX = "${marker}"`);
});

test("opens routes with the app's scheme", () => {
  expect(readModuleFile('PendingIntents.kt')).toContain(`APP_SCHEME = "${appConfig.scheme}"`);
});

test.each(
  readModuleFile('sender-keys.tsv')
    .trim()
    .split('\n')
    .map((line) => line.split('\t')),
)(
  'parseAddress agrees with Kotlin that %s has the key %s in %s',
  (address, senderKey, countryCode) => {
    expect(parseAddress(address, countryCode).senderKey).toBe(senderKey);
  },
);
