/** NFKC sorts a run of combining marks in quadratic time. No language needs more than 30. */
const LONG_MARK_RUN_PATTERN = /[\p{M}\p{Grapheme_Extend}]{31,}/gu;
/** A shorter body cannot hold a run that is slow to sort. */
const MAX_UNCHECKED_LENGTH = 300;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const INDIC_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const GREEK_OR_CYRILLIC_PATTERN = /[\u0391-\u04ff]/;
const WORD_PATTERN = /\S+/g;
const HOSTNAME_DOT_PATTERN = /\.\p{L}/u;
const LATIN_PATTERN = /[A-Za-z]/;

/** Cyrillic and Greek letters, and at the same index the Latin letter that each one resembles. */
const HOMOGLYPHS = 'аеорсухіѕјАВЕКМНОРСТХІЅοινΑΒΕΗΙΚΜΝΟΡΤΥΧ';
const LATIN_LETTERS = 'aeopcyxisjABEKMHOPCTXISoivABEHIKMNOPTYX';
const HOMOGLYPH_PATTERN = new RegExp(`[${HOMOGLYPHS}]`, 'g');
const DISGUISE_PATTERN = new RegExp(
  String.raw`[A-Za-z][\u200b-\u200d\u2060\ufeff${HOMOGLYPHS}]{1,4}[A-Za-z]`,
);

/** Converts styled and look-alike letters and Indic digits to ASCII, and removes invisible characters. */
export function normalizeText(body: string): string {
  // U+0130 is the only character whose lower case is longer, which would shift offsets.
  const text = (body.length > MAX_UNCHECKED_LENGTH ? body.replace(LONG_MARK_RUN_PATTERN, '') : body)
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replaceAll('\u0130', 'I')
    .replace(INDIC_DIGIT_PATTERN, convertIndicDigit);
  return GREEK_OR_CYRILLIC_PATTERN.test(text)
    ? text.replace(WORD_PATTERN, replaceHomoglyphs)
    : text;
}

/** Detects a look-alike letter or an invisible character inside a Latin word. */
export function hasDisguisedWord(body: string): boolean {
  return DISGUISE_PATTERN.test(body);
}

/** Every Indic script has its zero at a code point that ends in hexadecimal 6. */
function convertIndicDigit(digit: string): string {
  return String((digit.charCodeAt(0) % 16) - 6);
}

function replaceHomoglyphs(word: string): string {
  // A hostname keeps its homoglyphs, or an imitation would become the trusted domain.
  return LATIN_PATTERN.test(word) && !HOSTNAME_DOT_PATTERN.test(word)
    ? word.replace(HOMOGLYPH_PATTERN, (letter) => LATIN_LETTERS.charAt(HOMOGLYPHS.indexOf(letter)))
    : word;
}
