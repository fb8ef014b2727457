import type { AssessedLink } from '../links/find-assessed-links';
import type { TokenizedText } from '../text/tokenize-text';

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
  for (const token of tokens) {
    endOffset = lowerCaseText.indexOf(token, endOffset) + token.length;
    const link = links[linkIndex];
    if (link === undefined || endOffset <= link.startOffset) {
      words.push(token);
    } else if (endOffset >= link.endOffset) {
      words.push(link.kind === 'trusted' ? '<trusted-link>' : '<link>');
      linkIndex += 1;
    }
  }
  return words;
}
