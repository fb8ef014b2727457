import type { TransactionType } from '../parsed-transaction';

/** The logarithm of each type's odds against "no money moved", times `SCORE_SCALE`. */
export type MovementScores = Record<TransactionType, number>;

export const SCORE_SCALE = 16;
/** Two weights for each of 300 tokens then sum to less than `RADIX / 2`. */
export const MAX_WEIGHT = 100;
const RADIX = 2 ** 17;

/** Stores three integers as the digits of one number, so that one addition sums all three. */
export function packScores(debit: number, credit: number, transfer: number): number {
  return (transfer * RADIX + credit) * RADIX + debit;
}

export function unpackScores(packedScores: number): MovementScores {
  const upperDigits = Math.round(packedScores / RADIX);
  const transfer = Math.round(upperDigits / RADIX);
  return {
    debit: packedScores - upperDigits * RADIX,
    credit: upperDigits - transfer * RADIX,
    transfer,
  };
}
