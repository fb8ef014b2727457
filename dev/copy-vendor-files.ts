import { cpSync } from 'node:fs';
import path from 'node:path';

/** Metro cannot bundle these files, so the page loads them from /vendor/<name>/. */
const VENDOR_DIRECTORIES = [
  { name: 'sqlite', filePath: require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm') },
  { name: 'tesseract', filePath: require.resolve('tesseract.js/dist/worker.min.js') },
  { name: 'tesseract-core', filePath: require.resolve('tesseract.js-core/tesseract-core.wasm') },
  {
    name: 'tesseract-data',
    filePath: require.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
  },
  {
    name: 'tesseract-data',
    filePath: require.resolve('@tesseract.js-data/hin/4.0.0_best_int/hin.traineddata.gz'),
  },
];

for (const { name, filePath } of VENDOR_DIRECTORIES) {
  cpSync(path.dirname(filePath), path.join(__dirname, 'public/vendor', name), { recursive: true });
}
