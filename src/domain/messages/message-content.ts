import { differenceBy } from 'es-toolkit';

import { MAX_BODY_LENGTH } from './body-length';
import type { MessageContent } from './message';

export const EMPTY_CONTENT: MessageContent = { body: '', attachments: [] };

export function isSendable({ body, attachments }: MessageContent): boolean {
  return body.length <= MAX_BODY_LENGTH && (body.trim() !== '' || attachments.length > 0);
}

/** Puts the body of `second` on a new line after the body of `first`. */
export function joinContents(first: MessageContent, second: MessageContent): MessageContent {
  return {
    body: [first.body, second.body].filter((body) => body !== '').join('\n'),
    attachments: [...first.attachments, ...second.attachments],
  };
}

/** Keeps what was added after `removedContent`, and a body that was edited since. */
export function removeContent(
  { body, attachments }: MessageContent,
  removedContent: MessageContent,
): MessageContent {
  return {
    body: body.startsWith(removedContent.body) ? body.slice(removedContent.body.length) : body,
    attachments: differenceBy(attachments, removedContent.attachments, ({ uri }) => uri),
  };
}
