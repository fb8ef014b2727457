const NON_ASCII_PATTERN = /[^\n -~]/;
const DIGIT_GROUPING_PATTERN = /,(?<=\d,)(?=\d)/g;

/** Accents, Arabic vowel marks, the Devanagari nukta, and invisible characters. */
const IGNORED_PATTERN = /[\u0300-\u036f\u064b-\u065f\u093c]|\p{Default_Ignorable_Code_Point}/gu;

/** Characters that Unicode does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ß: 'ss',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ς: 'σ',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Folds case, accents and digit grouping. Changing it needs a migration that rebuilds the search
 * index.
 */
export function toSearchText(text: string): string {
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldUnicode(text) : text.toLowerCase();
  return foldedText.includes(',') ? foldedText.replace(DIGIT_GROUPING_PATTERN, '') : foldedText;
}

/** The trailing spaces make every character start a trigram, which short queries rely on. */
export function toIndexedText({ body, subject }: { body: string; subject: string | null }): string {
  return `${toSearchText(subject === null ? body : `${subject}\n${body}`)}  `;
}

/** A hit contains every term, in any order. No character is an operator. */
export function toSearchTerms(query: string): string[] {
  return [...new Set(toSearchText(query).match(/[^\s\0]+/g))];
}

export function containsAllTerms(searchText: string, terms: string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}

function foldUnicode(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .normalize('NFC');
}
