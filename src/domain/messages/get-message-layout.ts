import { isSameDay } from 'date-fns/isSameDay';

import { HOUR_MS } from '../time/durations';
import type { Message } from './message';

/** A run is a sequence of messages from one author, without a pause between them. */
export type MessageLayout = {
  isFirstOfDay: boolean;
  isFirstOfRun: boolean;
  isLastOfRun: boolean;
  /** No message follows within an hour on the same day. */
  isBeforePause: boolean;
};

type TimedMessage = Pick<Message, 'dateMs' | 'senderKey'>;

export function getMessageLayout(
  previous: TimedMessage | undefined,
  message: TimedMessage,
  next: TimedMessage | undefined,
): MessageLayout {
  return {
    isFirstOfDay: !previous || !isSameDay(previous.dateMs, message.dateMs),
    isFirstOfRun: !previous || !isSameRun(previous, message),
    isLastOfRun: !next || !isSameRun(message, next),
    isBeforePause: !next || hasPauseBetween(message, next),
  };
}

function isSameRun(earlier: TimedMessage, later: TimedMessage): boolean {
  return earlier.senderKey === later.senderKey && !hasPauseBetween(earlier, later);
}

function hasPauseBetween(earlier: TimedMessage, later: TimedMessage): boolean {
  return later.dateMs - earlier.dateMs > HOUR_MS || !isSameDay(earlier.dateMs, later.dateMs);
}
