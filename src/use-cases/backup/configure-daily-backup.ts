import { updateBackupState } from '../../database/backup/backup-state';
import type { Services } from '../../services/services';
import { registerNextAlarm } from '../timed-jobs/register-next-alarm';
import { saveLocation } from './backup-location';
import { DAILY_PASSWORD_KEY, getNextBackupTimeMs } from './daily-backup-job';

export async function enableDailyBackup(
  services: Services,
  password: string | null,
): Promise<void> {
  const { clock, database, secureStore } = services;
  await secureStore.setValue(DAILY_PASSWORD_KEY, JSON.stringify(password));
  await updateBackupState(database, { nextDailyAtMs: getNextBackupTimeMs(clock.getTimeMs()) });
  await registerNextAlarm(services);
}

export async function disableDailyBackup(services: Services): Promise<void> {
  await updateBackupState(services.database, { nextDailyAtMs: null });
  await services.secureStore.deleteValue(DAILY_PASSWORD_KEY);
  await registerNextAlarm(services);
}

export async function removeBackupLocation(services: Services): Promise<void> {
  await disableDailyBackup(services);
  await saveLocation(services, null);
}
