import type { TransactionType } from '../parsed-transaction';
import type { Alert, AlertFields, Direction } from '../transaction/alert';
import { classifyByRules } from '../transaction/classify-by-rules';
import { isCardPaymentReceipt } from '../transaction/detect-receipt';
import { findDirection } from '../transaction/find-direction';
import { readAlert } from '../transaction/read-alert';
import { SCORE_SCALE, type MovementScores } from './movement-scores';

export type Movement =
  | { type: Direction; direction: Direction }
  /** `direction` tells which side of the transfer is reported. */
  | { type: 'transfer'; direction: Direction; alert: Alert };

const DEBIT: Movement = { type: 'debit', direction: 'debit' };
const CREDIT: Movement = { type: 'credit', direction: 'credit' };
/** The rules multiply the odds of their result by about 7. */
const RULE_SCORE = 2 * SCORE_SCALE;
/** A false entry distorts a total more than a missing one, so a close decision gives none. */
const MIN_LEAD = SCORE_SCALE;
/** A wrong direction distorts two totals, so a direction must lead its opposite by this much more. */
const DIRECTION_MARGIN = 1.25 * SCORE_SCALE;
/** The rules are slow, and cannot change a result with this lead. */
const CERTAIN_LEAD = RULE_SCORE + MIN_LEAD;
const MIN_POSSIBLE_SCORE = MIN_LEAD - RULE_SCORE;

/** False when the rules cannot outweigh `scores`, so that the message needs no further reading. */
export function canBeMovement(scores: MovementScores): boolean {
  return (
    scores.debit > MIN_POSSIBLE_SCORE ||
    scores.credit > MIN_POSSIBLE_SCORE ||
    scores.transfer > MIN_POSSIBLE_SCORE
  );
}

/** Returns null for codes, requests, reminders, declined payments, balances, offers and receipts. */
export function selectMovement(fields: AlertFields, scores: MovementScores): Movement | null {
  return findLeadingPayment(scores, CERTAIN_LEAD) ?? selectWithRules(readAlert(fields), scores);
}

function selectWithRules(alert: Alert, modelScores: MovementScores): Movement | null {
  const scores = hasTransferLead(modelScores, RULE_SCORE)
    ? modelScores
    : addRuleScore(modelScores, classifyByRules(alert));
  if (!hasTransferLead(scores, 0)) {
    return findLeadingPayment(scores, MIN_LEAD);
  }
  if (isCardPaymentReceipt(alert)) {
    return null;
  }
  const direction = findDirection(alert) ?? (scores.debit > scores.credit ? 'debit' : 'credit');
  return { type: 'transfer', direction, alert };
}

/** A transfer is in no total, so it also wins a close decision against a debit or credit. */
function hasTransferLead({ debit, credit, transfer }: MovementScores, margin: number): boolean {
  return transfer - margin > Math.max(MIN_LEAD, debit - MIN_LEAD, credit - MIN_LEAD);
}

function addRuleScore(
  { debit, credit, transfer }: MovementScores,
  type: TransactionType | null,
): MovementScores {
  const otherScore = type === null ? -RULE_SCORE : 0;
  return {
    debit: debit + (type === 'debit' ? RULE_SCORE : otherScore),
    credit: credit + (type === 'credit' ? RULE_SCORE : otherScore),
    transfer: transfer + (type === 'transfer' ? RULE_SCORE : otherScore),
  };
}

/** Returns the debit or credit that leads every other result by more than `minLead`. */
function findLeadingPayment(
  { debit, credit, transfer }: MovementScores,
  minLead: number,
): Movement | null {
  const maxOtherScore = (debit > credit ? debit : credit) - minLead;
  if (maxOtherScore <= 0 || maxOtherScore <= transfer) {
    return null;
  }
  if (maxOtherScore > credit + DIRECTION_MARGIN) {
    return DEBIT;
  }
  return maxOtherScore > debit + DIRECTION_MARGIN ? CREDIT : null;
}
