import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { createUnstartedPhone } from './create-test-phone';

/** What `readUserData` returned in the release that wrote the database. */
export { default as RELEASED_USER_DATA } from './fixtures/database-version-4.json';

/** Release 1.0.0 wrote this file. Never regenerate it. */
const RELEASED_DATABASE_PATH = path.join(__dirname, 'fixtures/database-version-4.db');

/** A phone that has just been updated, with a copy of the released database in `directory`. */
export function createUpdatedPhone(directory: string) {
  const databasePath = path.join(directory, `${crypto.randomUUID()}.db`);
  copyFileSync(RELEASED_DATABASE_PATH, databasePath);
  const phone = createUnstartedPhone(databasePath);
  phone.grantMessagingAccess();
  return phone;
}
