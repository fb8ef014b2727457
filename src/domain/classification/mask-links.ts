import type { AssessedLink } from '../links/find-assessed-links';
import type { TokenizedText } from '../text/tokenize-text';

export const TRUSTED_LINK_WORD = '<trusted-link>';
export const UNTRUSTED_LINK_WORD = '<link>';

/** Replaces the tokens of each link with one placeholder, since a URL's spelling is not wording. */
export function maskLinks(
  { tokens, lowerCaseText }: TokenizedText,
  links: AssessedLink[],
): string[] {
  if (links.length === 0) {
    return tokens;
  }
  const words: string[] = [];
  let linkIndex = 0;
  let endOffset = 0;
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index] ?? '';
    endOffset = lowerCaseText.indexOf(token, endOffset) + token.length;
    const link = links[linkIndex];
    if (link === undefined || endOffset <= link.startOffset) {
      words.push(token);
    } else if (endOffset >= link.endOffset) {
      words.push(link.kind === 'trusted' ? TRUSTED_LINK_WORD : UNTRUSTED_LINK_WORD);
      linkIndex += 1;
    }
  }
  return words;
}
