import { findThread } from '../../database/threads/get-threads';
import type { TelephonyEventOf } from '../../services/event-queue';
import type { Services } from '../../services/services';
import { openThread } from '../threads/open-thread';
import { markThreadsRead } from '../threads/set-read-state';
import { queueMessage } from './queue-message';

export async function queueNotificationReply(
  services: Services,
  { threadId, body }: TelephonyEventOf<'replyRequested'>,
): Promise<void> {
  if (body.trim() !== '' && (await findThread(services.database, threadId)) !== null) {
    await queueMessage(services, { threadId, body, attachments: [], chosenSubId: null });
  }
  await markThreadsRead(services, [threadId]);
}

export async function queueCallReply(
  services: Services,
  { addresses, body, subId }: TelephonyEventOf<'callReplyRequested'>,
): Promise<void> {
  for (const address of addresses) {
    const threadId = await openThread(services, [address], subId);
    await queueMessage(services, { threadId, body, attachments: [], chosenSubId: subId });
  }
}
