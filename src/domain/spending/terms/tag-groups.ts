import type { Tag } from './terms';

/** Past-tense verbs of movement. */
export const VERB_TAGS = new Set<Tag>([
  'debited',
  'credited',
  'received',
  'paid',
  'youPaid',
  'paidYou',
  'reversed',
]);

/** Nouns of movement. */
export const NOUN_TAGS = new Set<Tag>([
  'debit',
  'credit',
  'payment',
  'transaction',
  'refund',
  'income',
  'fee',
  'cash',
  'instalment',
]);

export const ACCOUNT_TAGS: readonly Tag[] = [
  'account',
  'namedAccount',
  'card',
  'debitCard',
  'creditCard',
  'wallet',
  'termDeposit',
  'loan',
];

export const AUXILIARY_TAGS = new Set<Tag>(['auxiliary']);
