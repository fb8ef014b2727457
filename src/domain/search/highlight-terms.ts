import { toSearchText } from './to-search-text';

export type TextSegment = { text: string; isMatch: boolean };

/** A digit with its grouping comma, or a character with its marks: the units that fold on their own. */
const CLUSTER_PATTERN = /(\d),(?=\d)|.\p{M}*/gsu;

/** About half a line, so that the first match is inside a two-line excerpt. */
const LEADING_CONTEXT_LENGTH = 24;

/** Splits `text` into the runs that match one of the folded `terms` and the runs between them. */
export function highlightTerms(text: string, terms: string[]): TextSegment[] {
  let searchText = '';
  const clusters = Array.from(text.matchAll(CLUSTER_PATTERN), ([cluster, digit]) => {
    const start = searchText.length;
    searchText += digit ?? toSearchText(cluster);
    return { cluster, start, end: searchText.length };
  });
  const matchedOffsets = markMatches(searchText, terms);

  const segments: TextSegment[] = [];
  for (const { cluster, start, end } of clusters) {
    const isMatch = matchedOffsets.subarray(start, end).includes(1);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += cluster;
    } else {
      segments.push({ text: cluster, isMatch });
    }
  }
  return segments;
}

/** Highlights `text` on one line that starts shortly before the first match. */
export function highlightExcerpt(text: string, terms: string[]): TextSegment[] {
  const segments = highlightTerms(text.replace(/\s+/g, ' '), terms);
  const [first, ...rest] = segments;
  if (
    first === undefined ||
    first.isMatch ||
    rest.length === 0 ||
    first.text.length <= 2 * LEADING_CONTEXT_LENGTH
  ) {
    return segments;
  }
  const context = Array.from(first.text).slice(-LEADING_CONTEXT_LENGTH).join('');
  return [{ text: `…${context.slice(context.indexOf(' ') + 1)}`, isMatch: false }, ...rest];
}

function markMatches(searchText: string, terms: string[]): Uint8Array {
  const matchedOffsets = new Uint8Array(searchText.length);
  for (const term of terms) {
    for (
      let start = searchText.indexOf(term);
      start !== -1;
      start = searchText.indexOf(term, start + 1)
    ) {
      matchedOffsets.fill(1, start, start + term.length);
    }
  }
  return matchedOffsets;
}
