import { readFileSync } from 'node:fs';

import { decodePdu } from '../src/domain/mms/decode-pdu';

function describePduFile(path: string): object {
  const { messageType, from, to, subject, parts } = decodePdu(readFileSync(path));
  return {
    messageType,
    from,
    to,
    subject,
    parts: parts.map(({ contentType, bytes }) => ({ contentType, sizeBytes: bytes.length })),
  };
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run --silent inspect-mms -- FILE...');
  process.exitCode = 2;
}
for (const path of paths) {
  try {
    console.log(JSON.stringify(describePduFile(path)));
  } catch (error) {
    // An unreadable file still gets a line, so that line numbers match the arguments.
    const reason = error instanceof Error ? error.message : String(error);
    console.log(JSON.stringify({ error: reason }));
    console.error(`${path}: ${reason}`);
    process.exitCode = 1;
  }
}
