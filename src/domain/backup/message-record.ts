import { pick } from 'es-toolkit';

import type { Attachment } from '../messages/attachment';
import type { MessageStatus } from '../messages/message-status';
import {
  createSystemMessage,
  type MessageBox,
  type NewSystemMessage,
} from '../messages/system-message';
import { withPartContentType } from '../mms/content-types';
import type { MessageRecord } from './backup-format';

const BOXES_BY_STATUS: Record<MessageRecord['status'], MessageBox> = {
  received: 'inbox',
  sent: 'sent',
  delivered: 'sent',
  failed: 'failed',
};

/** An unsent message is recorded as 'failed', so that a restore never sends. */
export function toRecordStatus(status: MessageStatus): MessageRecord['status'] {
  return status === 'queued' || status === 'sending' ? 'failed' : status;
}

/** The result has no `subId`, because Android hides the rows of a SIM that it does not know. */
export function toSystemMessage(
  record: MessageRecord,
  attachments: Attachment[],
): NewSystemMessage {
  return createSystemMessage({
    ...pick(record, [
      'sender',
      'recipients',
      'body',
      'subject',
      'dateMs',
      'isMms',
      'isRead',
      'pendingDownload',
    ]),
    box: BOXES_BY_STATUS[record.status],
    deliveryStatus: record.status === 'delivered' ? 'delivered' : 'none',
    attachments: attachments.map(withPartContentType),
  });
}
