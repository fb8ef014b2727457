import { atom, createStore } from 'jotai/vanilla';

import { openDatabase } from '../database/open-database';
import type { Database } from '../database/schema';
import { getSettings } from '../database/settings';
import type { BackupServices } from './backup-services';
import type { MediaServices } from './media-services';
import type { MessagingServices } from './messaging-services';
import { finishPendingRebuild } from './pending-rebuild';
import type { PrivacyServices } from './privacy-services';

/** What an entry point passes in: real implementations on a phone, fakes in dev/ and tests. */
export type PlatformServices = BackupServices & MediaServices & MessagingServices & PrivacyServices;

export type Services = PlatformServices & {
  database: Database;
  /** The in-memory state of this process, shared by the screens and the background task. */
  store: ReturnType<typeof createStore>;
};

/** Increments on every database write. The screens' queries refetch when it changes. */
export const databaseRevisionAtom = atom(0);

/** Opens and migrates the database. A process must share one result. */
export async function openServices(platformServices: PlatformServices): Promise<Services> {
  const store = createStore();
  const executeSql = await platformServices.databaseFile.openConnection();
  const database = await openDatabase(executeSql, () =>
    store.set(databaseRevisionAtom, (revision) => revision + 1),
  );
  // A file whose settings are unreadable counts as a failed open, so that it can be rebuilt.
  await getSettings(database);
  await finishPendingRebuild(platformServices, database);
  return { ...platformServices, database, store };
}

/** Returns a function that opens the services once, and tries again only after a failure. */
export function createServicesLoader(platformServices: PlatformServices): () => Promise<Services> {
  let servicesPromise: Promise<Services> | null = null;
  return () => {
    servicesPromise ??= openServices(platformServices).catch((error: unknown) => {
      servicesPromise = null;
      throw error;
    });
    return servicesPromise;
  };
}
