// First, because it installs the globals that Hermes lacks, such as URL and structuredClone.
import 'expo';

import { createBackupServices } from './src/device/create-backup-services';
import { createMediaServices } from './src/device/create-media-services';
import { createMessagingServices } from './src/device/create-messaging-services';
import { createPrivacyServices } from './src/device/create-privacy-services';
import { deferAppRegistration } from './src/device/defer-app-registration';
import { registerHeadlessTask } from './src/device/register-headless-task';
import { reloadOnTimeZoneChange } from './src/device/reload-on-time-zone-change';
import { runtime } from './src/device/runtime';
import { createServicesLoader, type PlatformServices } from './src/services/services';
import { waitForBackupOperation } from './src/use-cases/backup/run-in-backup-worker';
import { runBackgroundTask } from './src/use-cases/events/run-background-task';

const platformServices: PlatformServices = {
  ...createBackupServices(),
  ...createMediaServices(),
  ...createMessagingServices(),
  ...createPrivacyServices(),
};
const loadServices = createServicesLoader(platformServices);

registerHeadlessTask('BackgroundTask', async () => runBackgroundTask(await loadServices()));
registerHeadlessTask('BackupTask', async () => waitForBackupOperation(await loadServices()));

reloadOnTimeZoneChange(runtime, platformServices.appActivity, loadServices);

deferAppRegistration(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- import() is not synchronous.
  const { registerApp } = require('./src/register-app') as typeof import('./src/register-app');
  registerApp(loadServices, platformServices);
});
