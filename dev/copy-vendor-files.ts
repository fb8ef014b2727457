import { cpSync } from 'node:fs';
import path from 'node:path';

/** Metro cannot bundle these files, so the page loads them from /vendor/<name>/. */
const SOURCE_DIRECTORIES = {
  sqlite: path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
};

for (const [name, sourceDirectory] of Object.entries(SOURCE_DIRECTORIES)) {
  cpSync(sourceDirectory, path.join(__dirname, 'public/vendor', name), { recursive: true });
}
