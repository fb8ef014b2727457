import { tokenizeText } from '../../text/tokenize-text';

type PhraseNode<Value> = {
  /** Null when the tokens so far are only a prefix of a phrase. */
  value: Value | null;
  tokenCount: number;
  children: PhraseTrie<Value> | null;
};

export type PhraseTrie<Value> = Map<string, PhraseNode<Value>>;

/** Splits a list whose items are separated by a comma and white space. */
export function splitPhrases(phrases: string): string[] {
  return phrases.split(/,\s+/);
}

/** Returns a test for the comma-separated `words`. A bound method is faster than a closure. */
export function createWordTest(words: string): (token: string) => boolean {
  const wordSet = new Set(splitPhrases(words));
  return wordSet.has.bind(wordSet);
}

/** Each list of `phrasesByTag` is comma-separated. Throws when a phrase is listed twice. */
export function createPhraseTrie<Tag extends string, Value>(
  phrasesByTag: Record<Tag, string>,
  createValue: (tag: Tag) => Value,
): PhraseTrie<Value> {
  const trie: PhraseTrie<Value> = new Map();
  for (const [tag, phrases] of Object.entries<string>(phrasesByTag)) {
    for (const phrase of splitPhrases(phrases)) {
      insertPhrase(trie, tokenizeText(phrase).tokens, createValue(tag as Tag));
    }
  }
  return trie;
}

export function insertPhrase<Value>(trie: PhraseTrie<Value>, tokens: string[], value: Value): void {
  let node: PhraseNode<Value> = { value: null, tokenCount: 0, children: trie };
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    node.children ??= new Map();
    const child = node.children.get(token) ?? {
      value: null,
      tokenCount: index + 1,
      children: null,
    };
    node.children.set(token, child);
    node = child;
  }
  if (node.value !== null) {
    throw new Error(`Phrase is listed twice: tokens=${tokens.join(' ')}`);
  }
  node.value = value;
}

/** Follows `firstNode`, the node of `tokens[startIndex]`, to the longest phrase that matches. */
export function findLongestPhrase<Value>(
  firstNode: PhraseNode<Value>,
  tokens: string[],
  startIndex: number,
): PhraseNode<Value> {
  let phrase = firstNode;
  let index = startIndex + 1;
  let node = firstNode.children?.get(tokens[index]!);
  while (node !== undefined) {
    if (node.value !== null) {
      phrase = node;
    }
    node = node.children?.get(tokens[++index]!);
  }
  return phrase;
}

/** Returns the values of the non-overlapping phrases in `tokens`, in order. */
export function matchPhrases<Value>(trie: PhraseTrie<Value>, tokens: string[]): Value[] {
  const values: Value[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const node = trie.get(tokens[index]!);
    if (node === undefined) {
      continue;
    }
    const { value, tokenCount } = findLongestPhrase(node, tokens, index);
    if (value !== null) {
      values.push(value);
      index += tokenCount - 1;
    }
  }
  return values;
}
