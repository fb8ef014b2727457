import { renameSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import type { DatabaseFile } from '../../src/services/database-file';

const IN_MEMORY_PATH = ':memory:';

/** Real SQLite for tests and scripts. Opening it again simulates a new process on the same file. */
export function createNodeDatabaseFile(path: string = IN_MEMORY_PATH): DatabaseFile {
  let connection = new DatabaseSync(path);
  return {
    openConnection: async () => {
      if (connection.isTransaction) {
        connection.exec('ROLLBACK');
      }
      // The driver's rows have no prototype; expo-sqlite returns plain objects.
      return async (sql, parameters) =>
        Array.from(connection.prepare(sql).all(...parameters), (row) => ({ ...row }));
    },
    archiveFile: async () => {
      connection.close();
      if (path !== IN_MEMORY_PATH) {
        renameSync(path, `${path}.${Date.now()}.archived`);
      }
      connection = new DatabaseSync(path);
    },
  };
}
