import type { DatabaseFile } from '../../src/services/database-file';

/** Every read except that of the settings, which the app needs in order to start. */
const READ_PATTERN = /^\s*(select|with)\b(?!.*from "settings")/is;

export type DatabaseFaults = {
  /** Suspends the statements that match `sqlPattern`, and so every statement queued after them. */
  holdStatements(sqlPattern?: RegExp): void;
  failStatements(sqlPattern?: RegExp): void;
  /** Resumes the held statements and stops failing. */
  clearFaults(): void;
};

export function addDatabaseFaults(file: DatabaseFile): DatabaseFile & DatabaseFaults {
  let heldPattern: RegExp | null = null;
  let failingPattern: RegExp | null = null;
  let resumeSignal = Promise.withResolvers<void>();

  return {
    ...file,
    openConnection: async () => {
      const executeSql = await file.openConnection();
      return async (sql, parameters) => {
        if (heldPattern?.test(sql)) {
          await resumeSignal.promise;
        }
        if (failingPattern?.test(sql)) {
          throw new Error('SQLITE_IOERR: disk I/O error');
        }
        return executeSql(sql, parameters);
      };
    },
    holdStatements: (sqlPattern = READ_PATTERN) => {
      heldPattern = sqlPattern;
    },
    failStatements: (sqlPattern = READ_PATTERN) => {
      failingPattern = sqlPattern;
    },
    clearFaults: () => {
      heldPattern = null;
      failingPattern = null;
      resumeSignal.resolve();
      resumeSignal = Promise.withResolvers();
    },
  };
}
