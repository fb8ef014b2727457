import { SHORTENER_DOMAINS } from '../links/domain-lists';
import type { AssessedLink } from '../links/find-assessed-links';
import type { TokenizedText } from '../text/tokenize-text';
import { findMismatchedBusiness } from './find-impersonated-business';
import { maskLinks, TRUSTED_LINK_WORD, UNTRUSTED_LINK_WORD } from './mask-links';
import { needsNormalization, normalizeWords } from './normalize-words';

const MAX_NAME_WORD_COUNT = 3;

/** Returns the wording model's input: the tokens, with one placeholder for each link. */
export function listWords(text: TokenizedText, links: AssessedLink[]): string[] {
  const tokens = maskLinks(text, links);
  const words = needsNormalization(text) ? normalizeWords(tokens) : tokens;
  const linksToOwnName =
    links.length === 1 &&
    links.every((link) => isLinkToOwnName(link, words)) &&
    findMismatchedBusiness(words, links) === null;
  return linksToOwnName
    ? words.map((word) => (word === UNTRUSTED_LINK_WORD ? TRUSTED_LINK_WORD : word))
    : words;
}

/** A business in no directory links to its own name: "Corner Cycle: ... cornercycle.com". */
function isLinkToOwnName({ kind, domain }: AssessedLink, words: string[]): boolean {
  const label = domain.slice(0, domain.indexOf('.'));
  const canBeOwnDomain =
    kind === 'ordinary' || (kind === 'shortened' && !SHORTENER_DOMAINS.has(domain));
  return (
    (kind === 'ordinary' && (containsName(words, label) || isSignedWith(words, label))) ||
    (canBeOwnDomain && isAbbreviation(label, joinName(words, 0)))
  );
}

function containsName(words: string[], name: string): boolean {
  return words.some(
    (word, index) => name.startsWith(word) && joinName(words, index).startsWith(name),
  );
}

/** Scams join a brand and a word of their text with a hyphen, so only a whole signature counts. */
function isSignedWith(words: string[], hyphenatedName: string): boolean {
  return [...hyphenatedName.split('-'), ':'].every((part, index) => part === words[index]);
}

function joinName(words: string[], startIndex: number): string {
  return words.slice(startIndex, startIndex + MAX_NAME_WORD_COUNT).join('');
}

/** `label` must be a subsequence of `name` with the same first letter, as "crnr" is of "corner". */
function isAbbreviation(label: string, name: string): boolean {
  let matchedCount = 0;
  for (const character of name) {
    if (character === label[matchedCount]) {
      matchedCount += 1;
    }
  }
  return label[0] === name[0] && matchedCount === label.length;
}
