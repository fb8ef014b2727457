import type { MessageContent } from './message';
import { EMPTY_CONTENT, joinContents } from './message-content';

export type Draft = MessageContent & {
  /** The SIM picked in the composer. Null uses the thread's SIM. */
  chosenSubId: number | null;
  updatedAtMs: number;
};

export const EMPTY_DRAFT: Draft = { ...EMPTY_CONTENT, chosenSubId: null, updatedAtMs: 0 };

export function joinDrafts(first: Draft, second: Draft): Draft {
  return {
    ...joinContents(first, second),
    chosenSubId: first.chosenSubId ?? second.chosenSubId,
    updatedAtMs: Math.max(first.updatedAtMs, second.updatedAtMs),
  };
}
