import { compact, uniq } from 'es-toolkit';

import { reuseMessageId } from '../../database/messages/allocate-message-ids';
import { deleteMessageRows } from '../../database/messages/delete-message-rows';
import { findMmsNotification, saveMmsNotification } from '../../database/mms/mms-notifications';
import type { Download } from '../../domain/messages/download';
import type { Message } from '../../domain/messages/message';
import { getMessageContent } from '../../domain/mms/message-content';
import type { Pdu } from '../../domain/mms/pdu';
import { fromPduAddress } from '../../domain/mms/pdu-address';
import type { Services } from '../../services/services';
import { refreshThreadNotifications } from '../notifications/post-notifications';
import { receiveMessage } from '../receiving/receive-message';
import { getDownloadUrl } from './get-download-url';
import { storeIncomingMms } from './store-incoming-mms';

type Placeholder = Message & { download: Download };

/** Stores a downloaded message with its placeholder's id and date, and queues the carrier's response. */
export async function replacePlaceholder(
  services: Services,
  placeholder: Placeholder,
  pdu: Pdu,
): Promise<void> {
  const { database, messageStore } = services;
  const { dateMs, download, subId } = placeholder;
  const envelope = {
    sender: pdu.from ? fromPduAddress(pdu.from) : placeholder.senderAddress,
    recipients: uniq(compact([...pdu.to, ...pdu.cc].map(fromPduAddress))),
    dateMs,
    subId,
    mmsMessageId: pdu.messageId || download.contentLocation + download.transactionId,
  };
  const message = await storeIncomingMms(services, envelope, getMessageContent(pdu));

  await messageStore.deleteMessages(compact([placeholder.systemId]));
  await deleteMessageRows(database, [placeholder.id]);
  if (download.failure !== null) {
    await refreshThreadNotifications(services, [placeholder.threadId]);
  }
  await reuseMessageId(database, placeholder.id, () => receiveMessage(services, message));
  await queueRetrievedResponse(services, placeholder, pdu);
}

async function queueRetrievedResponse(
  services: Services,
  { download, subId }: Placeholder,
  pdu: Pdu,
): Promise<void> {
  const downloadUrl = await getDownloadUrl(services, download, subId);
  const notification = await findMmsNotification(services.database, downloadUrl);
  const wasDeferred = notification?.response === 'deferred';
  await saveMmsNotification(services.database, {
    downloadUrl,
    // An acknowledgement answers the downloaded PDU, not the notification.
    transactionId: (wasDeferred && pdu.transactionId) || download.transactionId,
    subId,
    expiresAtMs: download.expiresAtMs,
    response: wasDeferred ? 'acknowledged' : 'retrieved',
  });
}
