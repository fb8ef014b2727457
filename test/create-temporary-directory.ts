import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Call it at the top level of a test file. The directory is deleted after the file's tests. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sms-sorting-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return directory;
}
