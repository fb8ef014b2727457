export const SPENDING_CATEGORIES = [
  'food',
  'groceries',
  'shopping',
  'travel',
  'fuel',
  'bills',
  'entertainment',
  'health',
  'education',
  'investments',
  'cash',
  'other',
] as const;

/** 'other' holds payments to people and to merchants that are not recognised. */
export type SpendingCategory = (typeof SPENDING_CATEGORIES)[number];
