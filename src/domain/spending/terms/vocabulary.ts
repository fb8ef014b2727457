import { memoize } from 'es-toolkit';

import { LEXICON } from './lexicon';
import { createPhraseTrie, listPhrases, type Phrase, type PhraseTrie } from './phrase-trie';
import { ACCOUNT_TAGS, INTRODUCER_TAGS } from './tag-groups';
import { getTagBit } from './tag-mask';
import type { Tag } from './terms';

/** What `scanTerms` does after it has tagged a term. */
type ScanAction = 'readNumber' | 'listIntroducer' | 'listAccount' | 'resolve';

/** Everything that `scanTerms` needs about a tag, so that it looks nothing up. */
export type TagProperties = {
  tag: Tag;
  isFiller: boolean;
  action: ScanAction | null;
  /** The index of `tag` in `MODEL_TAGS`. */
  tagIndex: number;
  /** Added to the next tag's `tagIndex`, gives the index of that pair's weight. */
  pairOffset: number;
  tagBit: number;
  isCurrency: boolean;
};

export const MODEL_TAGS = [...Object.keys(LEXICON), 'date', 'name'] as Tag[];
export const PAIR_COUNT = MODEL_TAGS.length ** 2;

/** Terms that may separate two related keywords, as in "from the savings". */
const FILLER_TAGS = new Set<Tag>([
  'word',
  'article',
  'auxiliary',
  'amountLabel',
  'conjunction',
  'dash',
  'symbol',
  'separator',
  'colon',
  'initial',
  'bank',
  'mask',
  'numberLabel',
]);
/** A number after one of these starts no date, and is an amount only after a currency mark. */
const NUMBER_PREFIX_TAGS = new Set<Tag>(['INR', 'USD', 'mask', 'numberLabel', 'reference']);
/** The neighbouring tokens can change these tags or extend their terms. */
const CONTEXTUAL_TAGS = new Set<Tag>(['initial', 'month', 'link', 'atSign', 'footer', 'avail']);

export const getTagProperties = memoize((tag: Tag): TagProperties => {
  const tagIndex = MODEL_TAGS.indexOf(tag);
  return {
    tag,
    isFiller: FILLER_TAGS.has(tag),
    action: getScanAction(tag),
    tagIndex,
    pairOffset: tagIndex * MODEL_TAGS.length,
    tagBit: getTagBit(tag),
    isCurrency: tag === 'INR' || tag === 'USD',
  };
});

/** Returns the phrases of the lexicon, followed by `words`, which get the tag 'word'. */
export function listVocabulary(words: string[]): Phrase<TagProperties>[] {
  return [
    ...listPhrases(LEXICON).map(({ tokens, value }) => ({
      tokens,
      value: getTagProperties(value),
    })),
    ...words.map((word) => ({ tokens: [word], value: getTagProperties('word') })),
  ];
}

export function createVocabularyTrie(words: string[]): PhraseTrie<TagProperties> {
  return createPhraseTrie(listVocabulary(words), getTagProperties('word'));
}

function getScanAction(tag: Tag): ScanAction | null {
  if (NUMBER_PREFIX_TAGS.has(tag)) {
    return 'readNumber';
  }
  if (INTRODUCER_TAGS.has(tag)) {
    return 'listIntroducer';
  }
  if (ACCOUNT_TAGS.has(tag)) {
    return 'listAccount';
  }
  return CONTEXTUAL_TAGS.has(tag) ? 'resolve' : null;
}
