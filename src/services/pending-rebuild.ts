import type { Database } from '../database/schema';
import { updateSettings } from '../database/settings';
import { skipThreadIds } from '../database/threads/skip-thread-ids';
import type { Files } from './files';
import type { MessagingServices } from './messaging-services';

function getMarkerUri(files: Files): string {
  return `${files.documentDirectoryUri}pending-rebuild`;
}

/** The marker is a file, so that it outlives both the database and a killed process. */
export function markRebuildPending(files: Files): Promise<void> {
  return files.writeBytes(getMarkerUri(files), new Uint8Array());
}

/** Prepares a `database` that replaces an archived one, before anything else writes to it. */
export async function finishPendingRebuild(
  { clock, files, notifier }: MessagingServices,
  database: Database,
): Promise<void> {
  if ((await files.getSizeBytes(getMarkerUri(files))) === null) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    // Notifications and queued replies hold the old thread ids, which must not match a new thread.
    await skipThreadIds(transaction, clock.getTimeMs());
    await updateSettings(transaction, { isOnboardingComplete: true });
  });
  await notifier.removeShortcuts(null);
  await files.deleteEntry(getMarkerUri(files));
}
