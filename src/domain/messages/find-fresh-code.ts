import type { Thread } from '../threads/thread';
import { MINUTE_MS } from '../time/durations';
import type { Message } from './message';
import { isSpam } from './message-sorting';

const MAX_CODE_AGE_MS = 15 * MINUTE_MS;

/** Returns the one-time code of `message`, unless it is spam or has probably expired at `nowMs`. */
export function findFreshCode(thread: Thread, message: Message, nowMs: number): string | null {
  const isFresh = nowMs - message.dateMs < MAX_CODE_AGE_MS;
  return isFresh && !isSpam(thread, message) ? message.oneTimeCode : null;
}
