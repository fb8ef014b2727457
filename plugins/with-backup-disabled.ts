import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Turns off Android's cloud backup and its device-to-device transfer of the app's data. */
export const withBackupDisabled: ConfigPlugin = (config) =>
  withExtractionRules(withBackupAttributes(config));

export function setBackupAttributes(manifest: AndroidManifest): AndroidManifest {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  application.$['android:allowBackup'] = 'false';
  // From Android 12, allowBackup does not cover device-to-device transfer.
  application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
  return manifest;
}

export function createExtractionRules(): string {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  const sections = ['cloud-backup', 'device-transfer'].flatMap((name) => [
    `  <${name}>`,
    ...exclusions,
    `  </${name}>`,
  ]);
  return ['<data-extraction-rules>', ...sections, '</data-extraction-rules>', ''].join('\n');
}

const withBackupAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => ({
    ...modConfig,
    modResults: setBackupAttributes(modConfig.modResults),
  }));

const withExtractionRules: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), createExtractionRules());
      return modConfig;
    },
  ]);
