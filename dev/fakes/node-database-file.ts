import { mapValues } from 'es-toolkit';
import { renameSync } from 'node:fs';
import { DatabaseSync, type SQLInputValue, type SQLOutputValue } from 'node:sqlite';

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
      return async (sql, parameters) => {
        const rows = connection.prepare(sql).all(...parameters.map(convertParameter));
        return Array.from(rows, (row) => mapValues(row, convertColumnValue));
      };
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

/** expo-sqlite binds a whole number as INTEGER, whereas node:sqlite binds every number as REAL. */
function convertParameter(value: SQLInputValue): SQLInputValue {
  return typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;
}

/** On Android, expo-sqlite reads text only up to its first U+0000. */
function convertColumnValue(value: SQLOutputValue): SQLOutputValue {
  return typeof value === 'string' && value.includes('\0')
    ? value.slice(0, value.indexOf('\0'))
    : value;
}
