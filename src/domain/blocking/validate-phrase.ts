import { toSearchText } from '../search/to-search-text';

export type PhraseError = 'tooShort' | 'tooLong' | 'duplicate';

/** A single letter occurs in nearly every message. */
const MIN_PHRASE_LENGTH = 2;
const MAX_PHRASE_LENGTH = 100;

/** Returns null when the trimmed `phrase` can be added to `blockedPhrases`. */
export function validatePhrase(phrase: string, blockedPhrases: string[]): PhraseError | null {
  if (phrase.length > MAX_PHRASE_LENGTH) {
    return 'tooLong';
  }
  const searchText = toSearchText(phrase);
  if (searchText.trim().length < MIN_PHRASE_LENGTH) {
    return 'tooShort';
  }
  return blockedPhrases.map(toSearchText).includes(searchText) ? 'duplicate' : null;
}
