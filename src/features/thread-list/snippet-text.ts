import type { Message, MessageContent } from '../../domain/messages/message';
import type { Thread } from '../../domain/threads/thread';
import { i18n } from '../../i18n/i18n';
import { getMessagePreview } from '../../i18n/message-preview';
import { getSenderName } from '../../i18n/thread-title';

/** More than a row can show. It bounds the cost of laying out a very long message. */
const MAX_SNIPPET_LENGTH = 240;

export function getSnippetText(content: MessageContent): string {
  return getMessagePreview(content).trim().slice(0, MAX_SNIPPET_LENGTH).replace(/\s+/g, ' ');
}

/** "You:" for an outgoing message, "Kabir:" in a group, and otherwise null. */
export function getAuthorPrefix(
  { kind }: Thread,
  { senderKey, senderContact }: Message,
): string | null {
  if (senderKey === null) {
    return i18n.t('inbox.row.you');
  }
  if (kind !== 'group') {
    return null;
  }
  const firstName = senderContact?.name.split(' ')[0];
  return i18n.t('inbox.row.author', { name: firstName ?? getSenderName(senderKey, null) });
}
