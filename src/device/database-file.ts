import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseFile } from '../services/database-file';

const FILE_NAME = 'messages.db';
const FILE_SUFFIXES = ['', '-wal', '-shm'];

export function createDatabaseFile(): DatabaseFile {
  let currentConnection: SQLiteDatabase | null = null;

  async function closeConnection(): Promise<void> {
    const connection = currentConnection;
    currentConnection = null;
    await connection?.closeAsync();
  }

  return {
    openConnection: async () => {
      await closeConnection();
      const connection = await openDatabaseAsync(FILE_NAME, {
        // FTS5 finalizes its own statements on close, and finalizing them twice crashes.
        finalizeUnusedStatementsBeforeClosing: false,
      });
      currentConnection = connection;
      return (sql, parameters) => connection.getAllAsync(sql, parameters);
    },
    archiveFile: async () => {
      await closeConnection();
      const archiveName = `messages-${Date.now()}.db`;
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(`file://${defaultDatabaseDirectory}`, FILE_NAME + suffix);
        if (file.exists) {
          file.rename(archiveName + suffix);
        }
      }
    },
  };
}
