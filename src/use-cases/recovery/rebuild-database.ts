import { markRebuildPending } from '../../services/pending-rebuild';
import type { PlatformServices, Services } from '../../services/services';

/** Archives a database that `loadServices` rejects, and creates one for the next sync to fill. */
export async function rebuildDatabase(
  { databaseFile, files }: Pick<PlatformServices, 'databaseFile' | 'files'>,
  loadServices: () => Promise<Services>,
): Promise<void> {
  await markRebuildPending(files);
  await databaseFile.archiveFile();
  await loadServices();
}
