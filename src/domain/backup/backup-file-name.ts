import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const FILE_NAME_PATTERN = /^messages-(\d{4}-\d\d-\d\d)-(\d{6}).*\.zip$/;

/** `uniqueName` keeps two phones that share a directory from replacing each other's file. */
export function createBackupFileName(createdAtMs: number, uniqueName: string): string {
  return `messages-${lightFormat(createdAtMs, 'yyyy-MM-dd-HHmmss')}-${uniqueName.slice(-6)}.zip`;
}

/** Returns the time in a name from `createBackupFileName`, or null for any other name. */
export function parseBackupFileName(fileName: string): number | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  const createdAtMs = match ? parseISO(`${match[1]}T${match[2]}`).getTime() : NaN;
  return Number.isNaN(createdAtMs) ? null : createdAtMs;
}
