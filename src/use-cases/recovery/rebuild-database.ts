import { updateSettings } from '../../database/settings';
import type { PlatformServices, Services } from '../../services/services';

/** Archives a database that `loadServices` rejects, and creates one for the next sync to fill. */
export async function rebuildDatabase(
  { databaseFile }: Pick<PlatformServices, 'databaseFile'>,
  loadServices: () => Promise<Services>,
): Promise<void> {
  await databaseFile.archiveFile();
  const { database } = await loadServices();
  await updateSettings(database, { isOnboardingComplete: true });
}
