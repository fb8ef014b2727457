/** A reaction as another phone spells it out over SMS. */
export type ParsedReaction = {
  emoji: string;
  isRemoval: boolean;
  /** An attachment is named by its kind only, as in `Loved an image`. */
  target: { quote: string } | { contentTypePrefix: string };
};

const TAPBACKS = [
  { emoji: '❤️', verbs: ['Loved'], nouns: ['a heart'] },
  { emoji: '👍', verbs: ['Liked'], nouns: ['a like'] },
  { emoji: '👎', verbs: ['Disliked'], nouns: ['a dislike'] },
  { emoji: '😂', verbs: ['Laughed at'], nouns: ['a laugh'] },
  {
    emoji: '‼️',
    verbs: ['Emphasized', 'Emphasised'],
    nouns: ['an exclamation', 'an exclamation mark'],
  },
  { emoji: '❓', verbs: ['Questioned'], nouns: ['a question mark'] },
];

const CONTENT_TYPE_PREFIXES = {
  'an image': 'image/',
  'a photo': 'image/',
  'a movie': 'video/',
  'a video': 'video/',
  'an audio message': 'audio/',
  'an attachment': '',
};

const ATTACHMENT_NAMES = Object.keys(CONTENT_TYPE_PREFIXES).join('|');
const REACTION_PATTERN = new RegExp(`^([^“"\\n]{1,40}) (?:[“"]([^]+)[”"]|(${ATTACHMENT_NAMES}))$`);
const ADDED_EMOJI_PATTERN = /^(?:Reacted (?:with )?)?(\S+) to$/;
const REMOVAL_PATTERN = /^Removed (.+) from$/;
const EMOJI_PATTERN =
  /^(?:\p{Extended_Pictographic}|\p{Regional_Indicator}|[\d#*]\ufe0f?\u20e3)\P{L}*$/u;
/** Google Messages surrounds the emoji and the quote with hair spaces and zero-width characters. */
const MARKER_PATTERN = /[\u200a-\u200c]/g;

/** Quotes and the bodies that they are compared with must both be normalized. */
export function normalizeQuote(text: string): string {
  return text.replace(MARKER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Recognizes the English forms of iOS and Google Messages. */
export function parseReaction(body: string): ParsedReaction | null {
  const match = REACTION_PATTERN.exec(body.replace(MARKER_PATTERN, '').trim());
  if (match === null) {
    return null;
  }
  const [, phrase = '', quote, attachmentName] = match;
  const removedName = REMOVAL_PATTERN.exec(phrase)?.[1];
  const emoji =
    TAPBACKS.find(({ verbs, nouns }) => verbs.includes(phrase) || nouns.includes(removedName ?? ''))
      ?.emoji ??
    removedName ??
    ADDED_EMOJI_PATTERN.exec(phrase)?.[1];
  if (emoji === undefined || !EMOJI_PATTERN.test(emoji)) {
    return null;
  }
  const target =
    quote === undefined
      ? {
          contentTypePrefix:
            CONTENT_TYPE_PREFIXES[attachmentName as keyof typeof CONTENT_TYPE_PREFIXES],
        }
      : { quote: normalizeQuote(quote) };
  return { emoji, isRemoval: removedName !== undefined, target };
}
