import type { Database as SqliteConnection } from '@sqlite.org/sqlite-wasm';
import { delay, once } from 'es-toolkit';

import type { DatabaseFile } from '../../src/services/database-file';

declare global {
  interface Window {
    /** Defined in public/index.html. */
    importSqliteModule(): Promise<typeof import('@sqlite.org/sqlite-wasm')>;
  }
}

/** On a phone SQLite has its own thread. Here it shares one with rendering, so it must yield. */
const YIELD_INTERVAL_MS = 12;

const loadSqlite = once(async () => (await window.importSqliteModule()).default());

/** Real SQLite in the page's memory. A reload starts with an empty database. */
export function createWasmDatabaseFile(): DatabaseFile {
  let currentConnection: SqliteConnection | null = null;
  let yieldedAtMs = 0;

  return {
    openConnection: async () => {
      currentConnection ??= new (await loadSqlite()).oo1.DB(':memory:');
      const connection = currentConnection;
      return async (sql, parameters) => {
        if (performance.now() - yieldedAtMs > YIELD_INTERVAL_MS) {
          await delay(0);
          yieldedAtMs = performance.now();
        }
        // The driver's rows have no prototype; expo-sqlite returns plain objects.
        return connection
          .selectObjects(sql, parameters.length > 0 ? parameters : undefined)
          .map((row) => ({ ...row }));
      };
    },
    archiveFile: async () => {
      currentConnection?.close();
      currentConnection = null;
    },
  };
}
