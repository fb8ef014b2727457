import { findThread } from '../../database/threads/get-threads';
import { getEncodedSizeBytes } from '../../domain/mms/encode-pdu';
import { toSenderKeys } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import type { SendRequest } from '../sending/queue-message';
import { resolveSim } from '../sending/resolve-sim';

const MAX_MMS_SIZE_BYTES = 1024 * 1024;

/** The limit for a whole encoded PDU. */
export async function getMmsLimitBytes(
  { mmsTransport }: Pick<Services, 'mmsTransport'>,
  subId: number | null,
): Promise<number> {
  const { maxMessageSizeBytes } = await mmsTransport.getCarrierConfig(subId);
  return Math.min(MAX_MMS_SIZE_BYTES, maxMessageSizeBytes);
}

/** The exact size that `request` has as an MMS, and its SIM's limit. It reads no attachment. */
export async function measureMms(
  services: Pick<Services, 'database' | 'mmsTransport' | 'telephony'>,
  { threadId, chosenSubId, body, attachments }: SendRequest,
): Promise<{ sizeBytes: number; limitBytes: number }> {
  const thread = await findThread(services.database, threadId);
  const { subId } = await resolveSim(services, { chosenSubId, threadSubId: thread?.subId ?? null });
  const recipients = thread === null ? [] : toSenderKeys(thread.participantsKey);
  return {
    sizeBytes: getEncodedSizeBytes({ recipients, subject: null, body, attachments }),
    limitBytes: await getMmsLimitBytes(services, subId),
  };
}
