import { tokenizeText } from '../../text/tokenize-text';

/** Describes the longest phrase that the tokens on the path to this node start with. */
export type PhraseNode<Value> = {
  children: PhraseTrie<Value> | null;
  /** The number of tokens on the path, which is more than `tokenCount` inside a longer phrase. */
  depth: number;
  tokenCount: number;
  /** The phrase's 1-based position in the list that the trie was created from, or 0 for none. */
  phraseId: number;
  value: Value;
};

export type PhraseTrie<Value> = Map<string, PhraseNode<Value>>;

export type Phrase<Value> = { tokens: string[]; value: Value };

/** Splits a list whose items are separated by a comma and white space. */
export function splitPhrases(phrases: string): string[] {
  return phrases.split(/,\s+/);
}

/** Returns a test for the comma-separated `words`. A bound method is faster than a closure. */
export function createWordTest(words: string): (token: string) => boolean {
  const wordSet = new Set(splitPhrases(words));
  return wordSet.has.bind(wordSet);
}

/** Each list of `phrasesByTag` is comma-separated. */
export function listPhrases<Tag extends string>(phrasesByTag: Record<Tag, string>): Phrase<Tag>[] {
  return Object.entries<string>(phrasesByTag).flatMap(([tag, phrases]) =>
    splitPhrases(phrases).map((phrase) => ({
      tokens: tokenizeText(phrase).tokens,
      value: tag as Tag,
    })),
  );
}

/** A token that starts a phrase without being one gets `defaultValue`. Throws on a duplicate. */
export function createPhraseTrie<Value>(
  phrases: Phrase<Value>[],
  defaultValue: Value,
): PhraseTrie<Value> {
  const root = createNode(0, 1, 0, defaultValue);
  // A node inherits from its parent, so shorter phrases are inserted first. A Map finds its last
  // entries fastest, and `phrases` starts with the most frequent.
  const entries = [...phrases.entries()]
    .reverse()
    .sort((first, second) => first[1].tokens.length - second[1].tokens.length);
  for (const [index, { tokens, value }] of entries) {
    const parent = tokens.slice(0, -1).reduce(getOrCreateChild, root);
    const token = tokens.at(-1)!;
    parent.children ??= new Map();
    if (parent.children.has(token)) {
      throw new Error(`Phrase is listed twice: tokens=${tokens.join(' ')}`);
    }
    parent.children.set(token, createNode(tokens.length, tokens.length, index + 1, value));
  }
  return root.children!;
}

export function createNode<Value>(
  depth: number,
  tokenCount: number,
  phraseId: number,
  value: Value,
): PhraseNode<Value> {
  return { children: null, depth, tokenCount, phraseId, value };
}

function getOrCreateChild<Value>(node: PhraseNode<Value>, token: string): PhraseNode<Value> {
  node.children ??= new Map();
  const child =
    node.children.get(token) ??
    createNode(node.depth + 1, node.tokenCount, node.phraseId, node.value);
  node.children.set(token, child);
  return child;
}

/** Returns the values of the non-overlapping phrases in `tokens`, in order. */
export function matchPhrases<Value>(trie: PhraseTrie<Value | null>, tokens: string[]): Value[] {
  const values: Value[] = [];
  let index = 0;
  while (index < tokens.length) {
    let node = trie.get(tokens[index]!);
    while (node?.children?.has(tokens[index + node.depth]!)) {
      node = node.children.get(tokens[index + node.depth]!);
    }
    if (node !== undefined && node.value !== null) {
      values.push(node.value);
    }
    index += node?.tokenCount ?? 1;
  }
  return values;
}
