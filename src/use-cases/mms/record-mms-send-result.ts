import { saveMmsMessageId } from '../../database/mms/sent-mms';
import type { SendResult } from '../../domain/messages/send-progress';
import { tryDecodePdu } from '../../domain/mms/decode-pdu';
import { STATUS_OK } from '../../domain/mms/pdu';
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

/** Android reports success for any HTTP 200, so only Response-Status tells the carrier's decision. */
function toSendResult(responseStatus: number | null): SendResult {
  if (responseStatus === STATUS_OK) {
    return { type: 'partSent', partIndex: 0, partCount: 1 };
  }
  const mayHaveBeenSent = responseStatus === null || responseStatus === PARTIAL_SUCCESS_STATUS;
  return { type: 'failed', failure: mayHaveBeenSent ? 'unknownResult' : 'generic' };
}
