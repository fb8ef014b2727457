import { attempt } from 'es-toolkit';
import { z } from 'zod/mini';

import {
  createSystemMessage,
  type NewSystemMessage,
} from '../../src/domain/messages/system-message';
import { MINUTE_MS } from '../../src/domain/time/durations';

type ParseResult = { messages: NewSystemMessage[] } | { invalidLineNumber: number };

const lineSchema = z.object({ sender: z.nullish(z.string()), body: z.string() });

/** Longer than the window in which two equal payments count as one. */
const MESSAGE_INTERVAL_MS = 5 * MINUTE_MS;

const FIRST_GENERATED_NUMBER = 919_000_100_000;

/** Dates the lines backwards from `nowMs`. A line without a `sender` gets its own phone number. */
export function parseMessageFile(bytes: Uint8Array, nowMs: number): ParseResult {
  const messages: NewSystemMessage[] = [];
  for (const [index, line] of new TextDecoder().decode(bytes).split('\n').entries()) {
    if (line.trim() === '') {
      continue;
    }
    const [, row] = attempt(() => lineSchema.parse(JSON.parse(line)));
    if (row === null) {
      return { invalidLineNumber: index + 1 };
    }
    const sender = row.sender ?? `+${FIRST_GENERATED_NUMBER + index}`;
    const dateMs = nowMs - index * MESSAGE_INTERVAL_MS;
    messages.push(createSystemMessage({ box: 'inbox', sender, body: row.body, dateMs }));
  }
  return { messages: messages.reverse() };
}
