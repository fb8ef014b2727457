import type { TokenizedText } from '../../text/tokenize-text';
import { countDateTokens } from './count-date-tokens';
import { createNode, type PhraseTrie } from './phrase-trie';
import { resolveLastTerm, startsFooter } from './resolve-term';
import type { Tag, Terms } from './terms';
import { getTagProperties, type TagProperties } from './vocabulary';

/** The known phrases, and a linear model over them whose result is `Terms.weightSum`. */
export type TermModel = {
  trie: PhraseTrie<TagProperties>;
  bias: number;
  /** By `phraseId`. */
  phraseWeights: number[];
  /** For each pair of tags that only fillers and numbers separate. */
  pairWeights: number[];
};

/** Several times the length of any alert. The limit bounds the cost of every later rule. */
const MAX_TOKEN_COUNT = 300;
const FIRST_PAIR_OFFSET = getTagProperties('stop').pairOffset;
/** The model takes an unknown word for a name. */
const NAME_PAIR_OFFSET = getTagProperties('name').pairOffset;
const DATE_NODE = createNode(1, 1, 0, getTagProperties('date'));

/**
 * Groups the tokens of a message into tagged terms. With an `endTag`, scanning ends at the first
 * such term that follows a statement about money. The loop is a third of the parser's time, so it
 * calls no function for an ordinary term.
 */
export function scanTerms(
  { text, lowerCaseText, tokens }: TokenizedText,
  { trie, bias, phraseWeights, pairWeights }: TermModel,
  endTag?: 'footer',
): Terms {
  const tags: Tag[] = ['stop'];
  const tokenIndexes = [0];
  const terms: Terms = {
    text,
    lowerCaseText,
    tokens,
    tags,
    tagMask: 0,
    tokenIndexes,
    tokenOffsets: null,
    numberIndexes: [],
    accountIndexes: [],
    introducerIndexes: [],
    weightSum: 0,
  };
  let tokenCount = Math.min(tokens.length, MAX_TOKEN_COUNT);
  // A final full stop becomes the closing 'stop' term.
  if (tokenCount > 0 && tokens[tokenCount - 1] === '.') {
    tokenCount--;
  }
  let tagMask = 0;
  let weightSum = bias;
  let pairOffset = FIRST_PAIR_OFFSET;
  let tokenIndex = 0;
  let index = 1;
  for (; tokenIndex < tokenCount; index++) {
    tokenIndexes[index] = tokenIndex;
    let node = trie.get(tokens[tokenIndex]!);
    if (node === undefined) {
      // The lexicon lists every ASCII symbol, and a number sorts before ":".
      if (tokens[tokenIndex]! > ':') {
        tags[index] = 'word';
        pairOffset = NAME_PAIR_OFFSET;
        tokenIndex++;
        continue;
      }
      const dateTokenCount = countDateTokens(tokens, tokenIndex);
      if (dateTokenCount === 0) {
        tags[index] = 'number';
        terms.numberIndexes.push(index);
        tokenIndex++;
        continue;
      }
      node = DATE_NODE;
      tokenIndex += dateTokenCount - 1;
    }

    while (node.children !== null) {
      const child: typeof node | undefined = node.children.get(tokens[tokenIndex + node.depth]!);
      if (child === undefined) {
        break;
      }
      node = child;
    }
    const properties = node.value;
    tags[index] = properties.tag;
    tokenIndex += node.tokenCount;
    weightSum += phraseWeights[node.phraseId]!;
    if (!properties.isFiller) {
      weightSum += pairWeights[pairOffset + properties.tagIndex]!;
      pairOffset = properties.pairOffset;
      tagMask |= properties.tagBit;
    }

    const { action } = properties;
    if (action === null) {
      continue;
    }
    if (action === 'readNumber') {
      const token = tokens[tokenIndex]!;
      if (token < ':' && token >= '0') {
        tags[++index] = 'number';
        tokenIndexes[index] = tokenIndex++;
        if (properties.isCurrency) {
          terms.numberIndexes.push(index);
        }
      }
    } else if (action === 'listIntroducer') {
      terms.introducerIndexes.push(index);
    } else if (action === 'listAccount') {
      terms.accountIndexes.push(index);
    } else if (properties.tag === endTag && startsFooter(terms, index)) {
      tokenIndex = tokenIndexes[index]!;
      break;
    } else {
      tokenIndex = resolveLastTerm(terms, tokenIndex);
      index = tags.length - 1;
    }
  }
  tags[index] = 'stop';
  tokenIndexes[index] = tokenIndex;
  terms.tagMask |= tagMask;
  terms.weightSum = weightSum;
  return terms;
}
