export const BUSINESS_KINDS = [
  'airline',
  'bank',
  'courier',
  'entertainment',
  'food',
  'government',
  'health',
  'insurance',
  'investment',
  'onlineService',
  'operator',
  'railway',
  'ride',
  'shop',
  'travel',
  'utility',
  'wallet',
] as const;

export type BusinessKind = (typeof BUSINESS_KINDS)[number];

export type Business = {
  name: string;
  kind: BusinessKind;
  /** Bare headers (`HDFCBK`) and short codes (`24273`). */
  senderKeys: string[];
  /** Registrable domains that the business owns, including its link shorteners. */
  domains: string[];
  /** Lower-case phrases that identify the business in a body and are not ordinary words. */
  brandNames: string[];
};
