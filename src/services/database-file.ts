import type { ExecuteSql } from '../database/dialect';

export type DatabaseFile = {
  openConnection(): Promise<ExecuteSql>;
  /** Closes the file and keeps it under another name, so the next connection starts empty. */
  archiveFile(): Promise<void>;
};
