import { CAVEATS } from './caveats';
import { type Tag } from './terms';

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

export const ACCOUNT_TAGS = new Set<Tag>([
  'account',
  'namedAccount',
  'card',
  'debitCard',
  'creditCard',
  'wallet',
  'termDeposit',
  'loan',
]);

/** Prepositions, labels and verbs that a counterparty's name can follow. */
export const INTRODUCER_TAGS = new Set<Tag>([
  'at',
  'to',
  'from',
  'towards',
  'by',
  'with',
  'nameLabel',
  'beneficiary',
  'youPaid',
]);

export const AUXILIARY_TAGS = new Set<Tag>(['auxiliary']);

export const CAVEAT_TAGS = new Set(Object.keys(CAVEATS) as Tag[]);
