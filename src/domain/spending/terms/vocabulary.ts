import { LEXICON } from './lexicon';
import { createPhraseTrie, insertPhrase, type PhraseTrie } from './phrase-trie';
import { ACCOUNT_TAGS, CAVEAT_TAGS, INTRODUCER_TAGS, NOUN_TAGS, VERB_TAGS } from './tag-groups';
import type { Tag } from './terms';

/** A known phrase. Its flags follow from its tag, and are stored so that no loop looks them up. */
export type Keyword = {
  tag: Tag;
  /** The index of `tag` in `KEYWORD_TAGS`. */
  tagIndex: number;
  /** The index of this keyword in `Vocabulary.keywords`. */
  phraseIndex: number;
  /** False for separators and for the parts of an account's label, which state nothing. */
  isSignificant: boolean;
  /** True for terms that may separate two related keywords, as in "from your savings". */
  isFiller: boolean;
  /** True for a verb, noun or caveat that changes the meaning of the keywords after it. */
  isHead: boolean;
  /** True when the neighbouring tokens can change the tag or extend the term. */
  isContextual: boolean;
  indexListName: 'accountIndexes' | 'introducerIndexes' | null;
};

export type Vocabulary = { trie: PhraseTrie<Keyword>; keywords: Keyword[] };

export const KEYWORD_TAGS = [...Object.keys(LEXICON), 'date'] as Tag[];

const INSIGNIFICANT_TAGS = new Set<Tag>([
  'separator',
  'colon',
  'slash',
  'lineBreak',
  'bank',
  'mask',
  'numberLabel',
]);
const FILLER_TAGS = new Set<Tag>([
  'word',
  'article',
  'auxiliary',
  'amountLabel',
  'conjunction',
  'dash',
  'symbol',
]);
const HEAD_TAGS = new Set<Tag>([
  ...VERB_TAGS,
  ...NOUN_TAGS,
  ...CAVEAT_TAGS,
  'mandate',
  'bill',
  'stop',
]);
const CONTEXTUAL_TAGS = new Set<Tag>(['stop', 'month', 'link', 'atSign', 'footer', 'offer']);

export const DATE_KEYWORD = createKeyword('date', 0);

/** Returns the phrases of the lexicon, followed by `words`, which get the tag 'word'. */
export function createVocabulary(words: string[]): Vocabulary {
  const keywords = [DATE_KEYWORD];
  const addKeyword = (tag: Tag): Keyword => {
    const keyword = createKeyword(tag, keywords.length);
    keywords.push(keyword);
    return keyword;
  };
  const trie = createPhraseTrie<keyof typeof LEXICON, Keyword>(LEXICON, addKeyword);
  for (const word of words) {
    insertPhrase(trie, [word], addKeyword('word'));
  }
  return { trie, keywords };
}

function createKeyword(tag: Tag, phraseIndex: number): Keyword {
  return {
    tag,
    tagIndex: KEYWORD_TAGS.indexOf(tag),
    phraseIndex,
    isSignificant: !INSIGNIFICANT_TAGS.has(tag),
    isFiller: FILLER_TAGS.has(tag),
    isHead: HEAD_TAGS.has(tag),
    isContextual: CONTEXTUAL_TAGS.has(tag),
    indexListName: getIndexListName(tag),
  };
}

function getIndexListName(tag: Tag): Keyword['indexListName'] {
  if (ACCOUNT_TAGS.has(tag)) {
    return 'accountIndexes';
  }
  return INTRODUCER_TAGS.has(tag) ? 'introducerIndexes' : null;
}
