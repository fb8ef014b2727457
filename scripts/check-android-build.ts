// Checks the output of `expo prebuild` (android/) and of `expo export --source-maps` (dist/).
import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';

import { PERMISSIONS } from '../plugins/android-permissions';
import { createExtractionRules } from '../plugins/with-backup-disabled';
import { runCommand } from './run-command';

const MAIN_DIRECTORY = 'android/app/src/main';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|test)\/|^\/(modules|src)\/.*\.test\.tsx?$/;

async function checkManifest(): Promise<void> {
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    `${MAIN_DIRECTORY}/AndroidManifest.xml`,
  );
  const permissions = (androidManifest.manifest['uses-permission'] ?? [])
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  assert.deepEqual(new Set(permissions), new Set(PERMISSIONS));

  const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$;
  assert.equal(attributes['android:allowBackup'], 'false');
  assert.equal(attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
  assert.equal(
    readFileSync(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`, 'utf8'),
    createExtractionRules(),
  );
  console.log(`Manifest: ${permissions.length} permissions, automatic backup off`);
}

function checkBundle(): void {
  const [sourceMapPath] = globSync('dist/_expo/static/js/android/*.map');
  assert.ok(sourceMapPath, 'dist/ has no Android source map; export with --source-maps');
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assert.ok(sources.includes('/index.ts'), 'Expected source paths relative to the project root');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );

  const sizeBytes = statSync(sourceMapPath.replace(/\.map$/, '')).size;
  console.log(`Bundle: ${sizeBytes} bytes from ${sources.length} sources, no development code`);
}

runCommand(async () => {
  await checkManifest();
  checkBundle();
});
