import type { TransactionType } from '../parsed-transaction';
import type { Alert, Direction } from '../transaction/alert';
import { classifyByRules } from '../transaction/classify-by-rules';
import { findDirection } from '../transaction/find-direction';
import { SCORE_SCALE, type MovementScores } from './movement-model';

/** `direction` differs from `type` only for a transfer, where it tells which side is reported. */
export type Movement = { type: TransactionType; direction: Direction };

/** The rules multiply the odds of their result by about 7. */
const RULE_SCORE = 2 * SCORE_SCALE;
/** A false entry distorts a total more than a missing one, so a close decision gives none. */
const MIN_LEAD = SCORE_SCALE;

/** False when the rules cannot outweigh `scores`, so that the message needs no further reading. */
export function canBeMovement({ debit, credit, transfer }: MovementScores): boolean {
  return Math.max(debit, credit, transfer) + RULE_SCORE > MIN_LEAD;
}

/** Returns null for codes, requests, reminders, declined payments, balances, offers and receipts. */
export function selectMovement(
  alert: Alert,
  { debit, credit, transfer }: MovementScores,
): Movement | null {
  const scores = { debit, credit, transfer, none: 0 };
  // The rules are slow, so they are skipped where they cannot change the result.
  if (getDirectionLead(scores) <= RULE_SCORE + MIN_LEAD) {
    scores[classifyByRules(alert) ?? 'none'] += RULE_SCORE;
  }
  const direction = scores.debit > scores.credit ? 'debit' : 'credit';
  if (getDirectionLead(scores) > MIN_LEAD) {
    return { type: direction, direction };
  }
  const isTransfer =
    scores.transfer > Math.max(scores.none + MIN_LEAD, scores[direction] - MIN_LEAD);
  return isTransfer ? { type: 'transfer', direction: findDirection(alert) ?? direction } : null;
}

/** Returns how far the better direction is ahead of every other result. */
function getDirectionLead({
  debit,
  credit,
  transfer,
  none,
}: MovementScores & { none: number }): number {
  return debit > credit
    ? debit - Math.max(credit, transfer, none)
    : credit - Math.max(debit, transfer, none);
}
