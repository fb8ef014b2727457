import type { AssessedLink } from '../links/find-assessed-links';
import type { TokenizedText } from '../text/tokenize-text';
import { findMismatchedBusiness } from './find-impersonated-business';
import { maskLinks, TRUSTED_LINK_WORD, UNTRUSTED_LINK_WORD } from './mask-links';

const MAX_NAME_WORD_COUNT = 3;

/** Returns the wording model's input: the tokens, with one placeholder for each link. */
export function listWords(text: TokenizedText, links: AssessedLink[]): string[] {
  const words = maskLinks(text, links);
  const linksToOwnName =
    links.length === 1 &&
    links.every((link) => link.kind === 'ordinary' && isDomainNamed(link.domain, words)) &&
    findMismatchedBusiness(words, links) === null;
  return linksToOwnName
    ? words.map((word) => (word === UNTRUSTED_LINK_WORD ? TRUSTED_LINK_WORD : word))
    : words;
}

/** A business in no directory links to its own name: "Corner Cycle: ... cornercycle.com". */
function isDomainNamed(domain: string, words: string[]): boolean {
  const label = domain.slice(0, domain.indexOf('.'));
  return words.some(
    (word, index) =>
      label.startsWith(word) &&
      words
        .slice(index, index + MAX_NAME_WORD_COUNT)
        .join('')
        .startsWith(label),
  );
}
