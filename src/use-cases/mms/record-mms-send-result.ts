import { findSentMms, saveMmsMessageId } from '../../database/mms/sent-mms';
import type { SendResult } from '../../domain/messages/send-progress';
import { tryDecodePdu } from '../../domain/mms/decode-pdu';
import { DELIVERY_STATUSES, STATUS_OK, type Pdu } from '../../domain/mms/pdu';
import type { TelephonyEventOf } from '../../services/event-queue';
import type { Services } from '../../services/services';
import { recordSendResult } from '../sending/record-send-result';

const PARTIAL_SUCCESS_STATUS = 196;

export async function recordMmsSendResult(
  services: Services,
  { messageId, pduUri, error }: TelephonyEventOf<'mmsSendResult'>,
): Promise<void> {
  if (error !== null) {
    return recordSendResult(services, messageId, { type: 'failed', failure: error });
  }
  const confirmation =
    pduUri === null ? null : tryDecodePdu(await services.files.readBytes(pduUri));
  await saveMmsMessageId(services.database, messageId, confirmation?.messageId ?? null);
  await recordSendResult(services, messageId, toSendResult(confirmation?.responseStatus ?? null));
}

/** A group message stays 'sent', because each report covers only one member. */
export async function recordDeliveryReport(services: Services, report: Pdu): Promise<void> {
  const sentMms = await findSentMms(services.database, report.messageId ?? '');
  const result = toDeliveryResult(report.status);
  if (sentMms !== null && sentMms.threadKind !== 'group' && result !== null) {
    await recordSendResult(services, sentMms.messageId, result);
  }
}

/** Android reports success for any HTTP 200, so only Response-Status tells the carrier's decision. */
function toSendResult(responseStatus: number | null): SendResult {
  if (responseStatus === STATUS_OK) {
    return { type: 'partSent', partIndex: 0, partCount: 1 };
  }
  const mayHaveBeenSent = responseStatus === null || responseStatus === PARTIAL_SUCCESS_STATUS;
  return { type: 'failed', failure: mayHaveBeenSent ? 'unknownResult' : 'generic' };
}

function toDeliveryResult(status: number | null): SendResult | null {
  switch (status) {
    case DELIVERY_STATUSES.retrieved:
    case DELIVERY_STATUSES.forwarded:
      return { type: 'delivered' };
    case DELIVERY_STATUSES.expired:
    case DELIVERY_STATUSES.rejected:
    case DELIVERY_STATUSES.unrecognized:
    case DELIVERY_STATUSES.unreachable:
      return { type: 'failed', failure: 'notDelivered' };
    default:
      return null;
  }
}
