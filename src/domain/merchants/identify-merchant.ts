import { capitalize, words } from 'es-toolkit';

import { splitPhrases } from '../spending/terms/phrase-trie';
import { CATEGORY_KEYWORDS } from './category-keywords';
import { KNOWN_MERCHANTS } from './known-merchants';
import { SPENDING_CATEGORIES, type SpendingCategory } from './spending-category';

export type Merchant = {
  /** Equal for every spelling of one merchant. */
  merchantKey: string;
  name: string;
  category: SpendingCategory;
};

const merchantsBySpelling = new Map<string, Merchant>();
const categoriesByKeyword = new Map<string, SpendingCategory>();
for (const category of SPENDING_CATEGORIES) {
  for (const entry of splitPhrases(KNOWN_MERCHANTS[category] ?? '').filter(Boolean)) {
    const spellings = entry.split('|');
    const name = spellings[0]!;
    for (const spelling of spellings) {
      merchantsBySpelling.set(createKey(spelling), {
        merchantKey: createKey(name),
        name,
        category,
      });
    }
  }
  for (const keyword of splitPhrases(CATEGORY_KEYWORDS[category] ?? '')) {
    categoriesByKeyword.set(keyword, category);
  }
}

/** Returns one name, key and category for all the ways in which banks write a merchant. */
export function identifyMerchant(rawMerchant: string): Merchant {
  const text =
    rawMerchant.replace(/^(?:sq|tst|raz|paypal) ?\*|@.*| #?\d+$/gi, '').trim() || rawMerchant;
  const keys = words(text).map(createKey);
  const knownMerchant =
    merchantsBySpelling.get(keys.join('')) ?? merchantsBySpelling.get(keys[0] ?? '');
  if (knownMerchant !== undefined) {
    return knownMerchant;
  }
  const isSingleCase = text === text.toUpperCase() || text === text.toLowerCase();
  return {
    merchantKey: createKey(text),
    name: isSingleCase ? text.split(' ').map(capitalize).join(' ') : text,
    category: keys.map((key) => categoriesByKeyword.get(key)).findLast(Boolean) ?? 'other',
  };
}

function createKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}
