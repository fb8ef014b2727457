import { union } from 'es-toolkit';

import type { MessageStatus, SendFailure } from './message-status';

export type SendProgress = {
  status: MessageStatus;
  failure: SendFailure | null;
  sentPartIndexes: number[];
};

/** An MMS reports as a single part. */
export type SendResult =
  | { type: 'partSent'; partIndex: number; partCount: number }
  | { type: 'delivered' }
  | { type: 'failed'; failure: SendFailure };

/** Results can repeat and arrive in any order. A message is sent only when every part is. */
export function applySendResult(progress: SendProgress, result: SendResult): SendProgress {
  // A late result replaces 'unknownResult', but never a reported outcome.
  const isFinal =
    progress.status === 'delivered' ||
    (progress.status === 'failed' && progress.failure !== 'unknownResult');
  if (isFinal) {
    return progress;
  }
  switch (result.type) {
    case 'failed':
      return { ...progress, status: 'failed', failure: result.failure };
    case 'delivered':
      return { ...progress, status: 'delivered', failure: null };
    case 'partSent': {
      const sentPartIndexes = union(progress.sentPartIndexes, [result.partIndex]);
      return sentPartIndexes.length >= result.partCount
        ? { sentPartIndexes, status: 'sent', failure: null }
        : { ...progress, sentPartIndexes };
    }
  }
}
