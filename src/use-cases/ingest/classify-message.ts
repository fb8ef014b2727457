import type { SenderContext } from '../../database/sender-context';
import type { MessageAnalysis } from '../../domain/analysis/message-analysis';
import { containsBlockedPhrase } from '../../domain/blocking/contains-blocked-phrase';
import type { AddressedMessage } from './addressed-message';
import { takeCachedAnalysis } from './analysis-cache';
import { analyzeIncomingMessage } from './analyze-incoming-message';

export const BLOCKED_PHRASE_ANALYSIS: MessageAnalysis = {
  category: 'spam',
  reasons: ['blockedPhrase'],
  oneTimeCode: null,
  transaction: null,
  bill: null,
  parcel: null,
};

type Classification = { analysis: MessageAnalysis | null; isBlocked: boolean };

/** Analyzes an incoming message and applies the user's blocks to it. */
export function classifyMessage(
  { source, countryCode, sender, participants }: AddressedMessage,
  { findRule, isContact, isMovedToTransactions }: SenderContext,
  blockedPhrases: string[],
): Classification {
  if (sender === null) {
    return { analysis: null, isBlocked: false };
  }
  if (!isContact(sender.senderKey) && containsBlockedPhrase(source.body, blockedPhrases)) {
    return { analysis: BLOCKED_PHRASE_ANALYSIS, isBlocked: true };
  }
  const isMoved = isMovedToTransactions(participants.participantsKey);
  const cachedAnalysis = isMoved ? null : takeCachedAnalysis(source);
  const analysis = cachedAnalysis ?? analyzeIncomingMessage(source, countryCode, isMoved);
  const isBlocked =
    findRule(sender.senderKey, analysis.category)?.isBlocked === true ||
    (participants.kind === 'group' &&
      findRule(participants.participantsKey, 'all')?.isBlocked === true);
  return { analysis, isBlocked };
}
