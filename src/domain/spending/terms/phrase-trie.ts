import { tokenizeText } from '../../text/tokenize-text';

export type PhraseNode<Tag> = {
  /** Null when the tokens so far are only a prefix of a phrase. */
  tag: Tag | null;
  tokenCount: number;
  children: PhraseTrie<Tag> | null;
};

export type PhraseTrie<Tag> = Map<string, PhraseNode<Tag>>;

/** Splits a list whose items are separated by a comma and white space. */
export function splitPhrases(phrases: string): string[] {
  return phrases.trim().split(/,\s+/);
}

/** Each value of `phrasesByTag` is a comma-separated list. A phrase can have only one tag. */
export function createPhraseTrie<Tag extends string>(
  phrasesByTag: Partial<Record<Tag, string>>,
): PhraseTrie<Tag> {
  const trie: PhraseTrie<Tag> = new Map();
  for (const [tag, phrases] of Object.entries(phrasesByTag) as [Tag, string][]) {
    for (const phrase of splitPhrases(phrases)) {
      insertPhrase(trie, phrase, tag);
    }
  }
  return trie;
}

function insertPhrase<Tag>(trie: PhraseTrie<Tag>, phrase: string, tag: Tag): void {
  let node: PhraseNode<Tag> = { tag: null, tokenCount: 0, children: trie };
  for (const token of tokenizeText(phrase).tokens) {
    node.children ??= new Map();
    const tokenCount = node.tokenCount + 1;
    const child = node.children.get(token) ?? { tag: null, tokenCount, children: null };
    node.children.set(token, child);
    node = child;
  }
  if (node.tag !== null) {
    throw new Error(`Phrase is listed twice: phrase=${phrase}, tags=${node.tag},${tag}`);
  }
  node.tag = tag;
}

/** Follows `firstNode`, the node of `tokens[startIndex]`, to the longest phrase that matches. */
export function findLongestPhrase<Tag>(
  firstNode: PhraseNode<Tag>,
  tokens: string[],
  startIndex: number,
): PhraseNode<Tag> {
  let phrase = firstNode;
  let index = startIndex + 1;
  let node = firstNode.children?.get(tokens[index]!);
  while (node !== undefined) {
    if (node.tag !== null) {
      phrase = node;
    }
    node = node.children?.get(tokens[++index]!);
  }
  return phrase;
}

/** Returns the tags of the non-overlapping phrases in `tokens`, in order. */
export function listPhraseTags<Tag>(trie: PhraseTrie<Tag>, tokens: string[]): Tag[] {
  const tags: Tag[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const node = trie.get(tokens[index]!);
    if (node === undefined) {
      continue;
    }
    const { tag, tokenCount } = findLongestPhrase(node, tokens, index);
    if (tag !== null) {
      tags.push(tag);
      index += tokenCount - 1;
    }
  }
  return tags;
}
