import { findKey } from 'es-toolkit';

import {
  ADDITION_PHRASES,
  ATTACHMENT_NAMES,
  EMOJI_PLACEHOLDER,
  REMOVAL_PHRASES,
} from './reaction-phrases';

/** A reaction as another phone spells it out over SMS. */
export type ParsedReaction = {
  emoji: string;
  isRemoval: boolean;
  /** An attachment is named by its kind only, as in `Loved an image`. */
  target: { quote: string } | { contentTypePrefix: string };
};

/** A French phrase can contain guillemets of its own, as in `A ajouté un « J’aime » à`. */
const QUOTE_REACTION_PATTERN = /^([^“"«]{1,50}(?:«[^»]{1,20}» à)?) [“"«](.+)(?:[”"]|»\.?)$/;
const ATTACHMENT_REACTION_PATTERN = new RegExp(
  `^(.{1,50}) (${Object.values(ATTACHMENT_NAMES).flat().join('|')})$`,
);
const EMOJI_PATTERN =
  /^(?:\p{Extended_Pictographic}|\p{Regional_Indicator}|[\d#*]\ufe0f?\u20e3)\P{L}*$/u;

/**
 * In every language, Google Messages puts hair spaces (U+200A) around the quote, and zero-width
 * characters around the emoji: U+200B when it is added, and U+200C when it is removed.
 */
const MARKER_PATTERN = /[\u200a-\u200c]/g;
const MARKED_QUOTE_PATTERN = /\u200a([^]+)\u200a/;
const MARKED_EMOJI_PATTERN = /([\u200b\u200c])([^\u200b\u200c]+)\1/;
const REMOVAL_MARKER = '\u200c';

/** Quotes and the bodies that they are compared with must both be normalized. */
export function normalizeQuote(text: string): string {
  return text.replace(MARKER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Recognizes the forms of iOS and Google Messages. */
export function parseReaction(body: string): ParsedReaction | null {
  return parseMarkers(body.trim()) ?? parseWording(normalizeQuote(body));
}

function parseMarkers(text: string): ParsedReaction | null {
  const quote = normalizeQuote(MARKED_QUOTE_PATTERN.exec(text)?.[1] ?? '');
  const [, marker, emoji = ''] =
    MARKED_EMOJI_PATTERN.exec(text.replace(MARKED_QUOTE_PATTERN, '')) ?? [];
  return quote !== '' && EMOJI_PATTERN.test(emoji)
    ? { emoji, isRemoval: marker === REMOVAL_MARKER, target: { quote } }
    : null;
}

function parseWording(text: string): ParsedReaction | null {
  const [, quotePhrase = '', quote = ''] = QUOTE_REACTION_PATTERN.exec(text) ?? [];
  if (quote.trim() !== '') {
    return parsePhrase(quotePhrase, { quote: quote.trim() });
  }
  const [, phrase = '', attachmentName = ''] = ATTACHMENT_REACTION_PATTERN.exec(text) ?? [];
  const contentTypePrefix = findKey(ATTACHMENT_NAMES, (names) => names.includes(attachmentName));
  return contentTypePrefix === undefined ? null : parsePhrase(phrase, { contentTypePrefix });
}

function parsePhrase(phrase: string, target: ParsedReaction['target']): ParsedReaction | null {
  const inlineEmoji = phrase.split(' ').find((word) => EMOJI_PATTERN.test(word));
  const template = (
    inlineEmoji ? phrase.replace(inlineEmoji, EMOJI_PLACEHOLDER) : phrase
  ).replaceAll("'", '’');
  const removedEmoji = findKey(REMOVAL_PHRASES, (phrases) => phrases.includes(template));
  const emoji = removedEmoji ?? findKey(ADDITION_PHRASES, (phrases) => phrases.includes(template));
  if (emoji === undefined || phrase.includes(EMOJI_PLACEHOLDER)) {
    return null;
  }
  return { emoji: inlineEmoji ?? emoji, isRemoval: removedEmoji !== undefined, target };
}
