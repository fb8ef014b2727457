import type { GetRandomInteger } from './create-random';

/** Anonymisation left these in single corpora, where they would reveal the label. */
const PLACEHOLDERS: { pattern: RegExp; replacements: string[] }[] = [
  {
    pattern: /2025550100/g,
    replacements: [
      '9812345670',
      '+919812345670',
      '202-555-0147',
      '(202) 555-0147',
      '0800 555 0147',
      '48291736',
    ],
  },
  { pattern: /192\.0\.2\.1/g, replacements: [' '] },
  { pattern: /<#>/g, replacements: ['5', '20', '45', '300', '1500', '9812345670'] },
  { pattern: /<DECIMAL>/g, replacements: ['7.30', '12.50'] },
  { pattern: /<TIME>/g, replacements: ['7:30', '11:15'] },
  { pattern: /<URL>/g, replacements: ['https://example.com/a'] },
  { pattern: /<EMAIL>/g, replacements: ['name@example.com'] },
  { pattern: /<[A-Za-z_]{2,20}>/g, replacements: [' '] },
];

/** Replaces each placeholder with a value of the kind that a phone would have received. */
export function replacePlaceholders(body: string, getRandomInteger: GetRandomInteger): string {
  return PLACEHOLDERS.reduce(
    (text, { pattern, replacements }) =>
      text.replace(pattern, () => replacements[getRandomInteger(replacements.length)] ?? ''),
    body,
  );
}
