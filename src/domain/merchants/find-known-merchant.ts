import { once } from 'es-toolkit';

import { splitPhrases } from '../spending/terms/phrase-trie';
import { KNOWN_MERCHANTS } from './known-merchants';
import type { SpendingCategory } from './spending-category';
import { splitName } from './split-name';

type KnownMerchant = { name: string; category: SpendingCategory; isCommonWord: boolean };

/** A shorter spelling also starts unrelated words, as "Ola" starts "Olaf". */
const MIN_PREFIX_SPELLING_LENGTH = 5;
/** Banks cut names to a fixed width, and a shorter remainder is too ambiguous. */
const MIN_TRUNCATED_LENGTH = 10;
const QUALIFIER_PATTERN = /^(?:\d+|com|india|in|us|usa|store|online)$/;

const getMerchantsBySpelling = once(() => {
  const merchants = new Map<string, KnownMerchant>();
  for (const [category, entries] of Object.entries(KNOWN_MERCHANTS)) {
    for (const entry of splitPhrases(entries)) {
      const spellings = entry.split('|');
      const name = spellings[0]!.replace('=', '');
      for (const spelling of spellings) {
        const isCommonWord = spelling.startsWith('=');
        merchants.set(splitName(spelling).join(''), {
          name,
          category: category as SpendingCategory,
          isCommonWord,
        });
      }
    }
  }
  return merchants;
});

/** Matches "AVENUE SUPE". */
const getMerchantsByTruncatedSpelling = once(() => {
  const merchants = new Map<string, KnownMerchant>();
  for (const [spelling, merchant] of getMerchantsBySpelling()) {
    for (let length = MIN_TRUNCATED_LENGTH; length < spelling.length; length++) {
      merchants.set(spelling.slice(0, length), merchant);
    }
  }
  return merchants;
});

/** Returns the well-known merchant with the longest spelling that `words` start with. */
export function findKnownMerchant(words: string[]): KnownMerchant | null {
  const merchants = getMerchantsBySpelling();
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const merchant = merchants.get(words.slice(0, wordCount).join(''));
    const nextWord = words[wordCount];
    if (
      merchant !== undefined &&
      (!merchant.isCommonWord || nextWord === undefined || QUALIFIER_PATTERN.test(nextWord))
    ) {
      return merchant;
    }
  }
  return (
    findByJoinedWord(words[0] ?? '') ??
    getMerchantsByTruncatedSpelling().get(words.join('')) ??
    null
  );
}

/** Matches "zomatoonline". */
function findByJoinedWord(word: string): KnownMerchant | null {
  // A remainder of one or two letters makes another word, as in "Amazonia".
  for (let length = word.length - 3; length >= MIN_PREFIX_SPELLING_LENGTH; length--) {
    const merchant = getMerchantsBySpelling().get(word.slice(0, length));
    if (merchant !== undefined && !merchant.isCommonWord) {
      return merchant;
    }
  }
  return null;
}
