import { once } from 'es-toolkit';

import { splitPhrases } from '../spending/terms/phrase-trie';
import { HINT_KEYWORDS, TRADE_KEYWORDS } from './category-keywords';
import type { SpendingCategory } from './spending-category';

type KeywordIndex = Map<string, SpendingCategory>;

/** A shorter keyword also ends people's names, as "rent" ends "Laurent". */
const MIN_EMBEDDED_KEYWORD_LENGTH = 6;
const SHORT_EMBEDDED_KEYWORDS = new Set([
  'mart',
  'cafe',
  'fuel',
  'fuels',
  'pizza',
  'foods',
  'store',
  'dairy',
  'books',
  'cabs',
  'rides',
  'chai',
  'dhaba',
]);

const getKeywordIndexes = once(() =>
  [TRADE_KEYWORDS, HINT_KEYWORDS].map(
    (keywordsByCategory): KeywordIndex =>
      new Map(
        Object.entries(keywordsByCategory).flatMap(([category, keywords]) =>
          splitPhrases(keywords).map((keyword) => [
            keyword.replaceAll(' ', ''),
            category as SpendingCategory,
          ]),
        ),
      ),
  ),
);

/** Infers the category from the last of `words` that states a trade, as in "College Pharmacy". */
export function inferCategory(words: string[]): SpendingCategory {
  const phrases = words.flatMap((word, index) => [
    word,
    words.slice(Math.max(0, index - 1), index + 1).join(''),
    words.slice(Math.max(0, index - 2), index + 1).join(''),
  ]);
  return findCategory(phrases) ?? findCategory(words.flatMap(listEmbeddedWords)) ?? 'other';
}

function findCategory(candidates: string[]): SpendingCategory | undefined {
  for (const keywordIndex of getKeywordIndexes()) {
    const category = candidates
      .map(
        (candidate) =>
          keywordIndex.get(candidate) ??
          (candidate.endsWith('s') ? keywordIndex.get(candidate.slice(0, -1)) : undefined),
      )
      .findLast((match) => match !== undefined);
    if (category !== undefined) {
      return category;
    }
  }
  return undefined;
}

/** Returns the endings of a word such as "sharmamedicals" that can be keywords. */
function listEmbeddedWords(word: string): string[] {
  return Array.from(word, (_, index) => word.slice(index)).filter(
    (ending) => ending.length >= MIN_EMBEDDED_KEYWORD_LENGTH || SHORT_EMBEDDED_KEYWORDS.has(ending),
  );
}
