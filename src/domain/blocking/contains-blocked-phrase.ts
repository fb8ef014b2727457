import { toSearchText } from '../search/to-search-text';

export function containsBlockedPhrase(body: string, phrases: string[]): boolean {
  return phrases.some((phrase) => toSearchText(body).includes(toSearchText(phrase)));
}
