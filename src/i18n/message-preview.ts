import { getAttachmentKind } from '../domain/messages/attachment';
import type { MessageContent } from '../domain/messages/message';
import { i18n } from './i18n';

/** The text that stands for a message in a row or a notification. */
export function getMessagePreview(message: MessageContent & { subject?: string | null }): string {
  const text = message.body || message.subject;
  if (text) {
    return text;
  }
  const [attachment] = message.attachments;
  return attachment === undefined
    ? i18n.t('messages.multimediaMessage')
    : i18n.t(`messages.attachmentKinds.${getAttachmentKind(attachment)}`);
}
