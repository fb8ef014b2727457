import { updateSettings } from '../../database/settings';
import { skipThreadIds } from '../../database/threads/skip-thread-ids';
import type { PlatformServices, Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';

/** Archives a database that `loadServices` rejects, and creates one for the next sync to fill. */
export async function rebuildDatabase(
  { databaseFile }: Pick<PlatformServices, 'databaseFile'>,
  loadServices: () => Promise<Services>,
): Promise<void> {
  await databaseFile.archiveFile();
  const services = await loadServices();
  await runInTransaction(services, async ({ clock, database }) => {
    // Notifications and queued replies hold the old thread ids, which must not match a new thread.
    await skipThreadIds(database, clock.getTimeMs());
    await updateSettings(database, { isOnboardingComplete: true });
  });
  await services.notifier.removeShortcuts(null);
}
