import { tryDecodePdu } from '../../domain/mms/decode-pdu';
import { PDU_FILE } from '../../domain/mms/content-types';
import { MESSAGE_TYPES } from '../../domain/mms/pdu';
import type { TelephonyEventOf } from '../../services/event-queue';
import type { Services } from '../../services/services';
import { receiveMessage } from '../receiving/receive-message';
import { receiveNotification } from './receive-notification';
import { recordDeliveryReport } from './record-delivery-report';
import { storeIncomingMms } from './store-incoming-mms';

export async function receiveMmsPush(
  services: Services,
  event: TelephonyEventOf<'mmsPushReceived'>,
): Promise<void> {
  const bytes = await services.files.readBytes(event.pduUri);
  const pdu = tryDecodePdu(bytes);
  if (pdu === null) {
    await receiveUndecodablePush(services, bytes, event);
  } else if (pdu.messageType === MESSAGE_TYPES.notification) {
    await receiveNotification(services, pdu, event);
  } else if (pdu.messageType === MESSAGE_TYPES.deliveryReport) {
    await recordDeliveryReport(services, pdu);
  }
}

/** It may have announced a message, so it is kept as a file from a withheld sender. */
async function receiveUndecodablePush(
  services: Services,
  bytes: Uint8Array,
  { eventId, occurredAtMs, subId }: TelephonyEventOf<'mmsPushReceived'>,
): Promise<void> {
  const message = await storeIncomingMms(
    services,
    { dateMs: occurredAtMs, subId, mmsMessageId: eventId },
    { subject: null, body: '', attachments: [{ ...PDU_FILE, bytes }] },
  );
  await receiveMessage(services, message);
}
