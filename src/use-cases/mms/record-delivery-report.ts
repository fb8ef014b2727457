import { isSubset } from 'es-toolkit';

import { listReportedSenderKeys, saveDeliveryReport } from '../../database/mms/delivery-reports';
import { findSentMms, type SentMms } from '../../database/mms/sent-mms';
import { parseAddress } from '../../domain/addresses/parse-address';
import type { SendResult } from '../../domain/messages/send-progress';
import { DELIVERY_STATUSES, type Pdu } from '../../domain/mms/pdu';
import { fromPduAddress } from '../../domain/mms/pdu-address';
import { toSenderKeys } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { recordSendResult } from '../sending/record-send-result';

/**
 * A group message stays 'sent' until every member reports the same result. One member's failure
 * must not offer a retry, which would send the message to the others again.
 */
export async function recordDeliveryReport(services: Services, report: Pdu): Promise<void> {
  const sentMms = await findSentMms(services.database, report.messageId ?? '');
  const result = toDeliveryResult(report.status);
  if (sentMms === null || result === null) {
    return;
  }
  const { messageId, participantsKey, threadKind } = sentMms;
  if (threadKind === 'group') {
    const isDelivered = result.type === 'delivered';
    await saveMemberReports(services, sentMms, report.to, isDelivered);
    const reportedKeys = await listReportedSenderKeys(services.database, messageId, isDelivered);
    if (!isSubset(reportedKeys, toSenderKeys(participantsKey))) {
      return;
    }
  }
  await recordSendResult(services, messageId, result);
}

async function saveMemberReports(
  { database, telephony }: Services,
  { messageId, subId }: SentMms,
  pduAddresses: string[],
  isDelivered: boolean,
): Promise<void> {
  for (const address of pduAddresses.map(fromPduAddress)) {
    const { senderKey } = parseAddress(address, telephony.getCountryCode(subId));
    await saveDeliveryReport(database, { messageId, senderKey, isDelivered });
  }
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
