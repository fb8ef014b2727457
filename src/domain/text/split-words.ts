/** Splits a word list that is written as whitespace-separated text. */
export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}
