import { difference } from 'es-toolkit';
import path from 'node:path';

import { BLOCKED_PERMISSIONS, PERMISSIONS } from '../../plugins/android-permissions';
import {
  findFiles,
  listMatches,
  listNativeProjects,
  readText,
  ROOT_DIRECTORY,
} from './native-projects';

const kotlinFiles = listNativeProjects().flatMap((project) => project.kotlinFiles);

test('logs only through logFailure, which omits exception messages', () => {
  const loggingFiles = kotlinFiles.filter(({ source }) =>
    /android\.util\.Log\b|\bprintln\(|printStackTrace/.test(source),
  );

  expect(loggingFiles.map(({ filePath }) => path.basename(filePath))).toEqual(['Failures.kt']);
});

test('marks every clip that Kotlin copies as sensitive', () => {
  const copyingFiles = kotlinFiles.filter(({ source }) => source.includes('setPrimaryClip('));

  expect(copyingFiles).toMatchObject([
    { source: expect.stringContaining('putBoolean(ClipDescription.EXTRA_IS_SENSITIVE, true)') },
  ]);
});

test('declares every permission that Kotlin uses', () => {
  const usedPermissions = kotlinFiles
    .flatMap(({ source }) => listMatches(source, /Manifest\.permission\.(\w+)/g))
    .map((name) => `android.permission.${name}`);

  expect(difference(usedPermissions, PERMISSIONS)).toEqual([]);
});

test('declares or blocks every permission that a package adds', () => {
  const addedPermissions = findFiles(
    ROOT_DIRECTORY,
    '{modules,node_modules,node_modules/@*}/*/android/src/main/AndroidManifest.xml',
  ).flatMap((manifestPath) =>
    listMatches(readText(manifestPath), /<uses-permission[^>]*?android:name="([^"]+)"/g),
  );

  expect(difference(addedPermissions, [...PERMISSIONS, ...BLOCKED_PERMISSIONS])).toEqual([]);
});
