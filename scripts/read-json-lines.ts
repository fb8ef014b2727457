import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';

import type { ZodType } from 'zod';

/** Yields each non-blank line as it arrives. An error names the line and never quotes its text. */
export async function* streamJsonLines<Row>(
  input: Readable,
  inputName: string,
  rowSchema: ZodType<Row>,
): AsyncGenerator<Row> {
  let lineNumber = 0;
  for await (const line of splitLines(input)) {
    lineNumber += 1;
    // trim() also removes a byte order mark.
    const json = line.trim();
    if (json !== '') {
      yield parseRow(json, `${inputName}, line ${lineNumber}`, rowSchema);
    }
  }
}

export function readJsonLines<Row>(filePath: string, rowSchema: ZodType<Row>): Promise<Row[]> {
  return Array.fromAsync(streamJsonLines(createReadStream(filePath), filePath, rowSchema));
}

/** node:readline also splits at U+2028 and U+2029, which a JSON string can contain. */
async function* splitLines(input: Readable): AsyncGenerator<string> {
  let partialLine = '';
  for await (const chunk of input.setEncoding('utf8')) {
    const lines = `${partialLine}${chunk}`.split('\n');
    partialLine = lines.pop() ?? '';
    yield* lines;
  }
  yield partialLine;
}

function parseRow<Row>(json: string, location: string, rowSchema: ZodType<Row>): Row {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    throw new Error(`${location}: invalid JSON; expected one JSON object per line, in UTF-8`);
  }
  const result = rowSchema.safeParse(value);
  if (!result.success) {
    const issueMessages = result.error.issues.map(({ path, message }) =>
      [...path, message].join(': '),
    );
    throw new Error(`${location}: ${issueMessages.join('; ')}`);
  }
  return result.data;
}
