import { findMessage } from '../../database/messages/get-messages';
import { linkSystemMessage } from '../../database/messages/insert-messages';
import { resetSend } from '../../database/sends';
import { findThread } from '../../database/threads/get-threads';
import type { Message } from '../../domain/messages/message';
import type { SendFailure } from '../../domain/messages/message-status';
import { createSystemMessage } from '../../domain/messages/system-message';
import { withPartContentType } from '../../domain/mms/content-types';
import { toSenderKeys } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { ingestMessages } from '../ingest/ingest-messages';
import { transmitMms } from '../mms/transmit-mms';
import { recordSendResult } from './record-send-result';
import { resolveSim } from './resolve-sim';

export type OutgoingMessage = Message & { recipients: string[] };

/**
 * Stores a queued message in the system store and hands it to the radio. The 'sending' status is
 * committed first, so a crash can leave the result unknown but can never send twice.
 */
export async function dispatchMessage(services: Services, messageId: number): Promise<void> {
  try {
    const message = await runInTransaction(services, (transactionServices) =>
      claimMessage(transactionServices, messageId),
    );
    if (message !== null) {
      await transmitMessage(services, message);
    }
  } catch {
    await recordSendResult(services, messageId, { type: 'failed', failure: 'generic' });
  }
}

function transmitMessage(services: Services, message: OutgoingMessage): Promise<void> {
  if (message.isMms) {
    return transmitMms(services, message);
  }
  return services.telephony.sendSms(message.recipients, message.body, message.subId, message.id);
}

async function claimMessage(
  services: Services,
  messageId: number,
): Promise<OutgoingMessage | null> {
  const message = await findOutgoingMessage(services, messageId);
  if (message?.status !== 'queued') {
    return null;
  }
  const failure = await findPreconditionFailure(services, message);
  if (failure !== 'notPermitted' && message.systemId === null) {
    await storeMessage(services, message);
  }
  if (failure !== null) {
    await recordSendResult(services, messageId, { type: 'failed', failure });
    return null;
  }
  await resetSend(services.database, messageId, 'sending', services.clock.getTimeMs());
  return findOutgoingMessage(services, messageId);
}

async function findPreconditionFailure(
  services: Services,
  { subId }: Message,
): Promise<SendFailure | null> {
  const { permissions, smsRole } = services;
  if (!(await smsRole.isHeld()) || (await permissions.getStatus('sms')) !== 'granted') {
    return 'notPermitted';
  }
  const { isMissing } = await resolveSim(services, { chosenSubId: subId, threadSubId: null });
  return isMissing ? 'simMissing' : null;
}

async function storeMessage(services: Services, message: OutgoingMessage): Promise<void> {
  const { database, messageStore } = services;
  const { id, isMms, recipients, body, dateMs, subId } = message;
  const attachments = message.attachments.map(withPartContentType);
  // Links the row that an interrupted attempt may have stored.
  await ingestMessages(services, await messageStore.listMessagesAt(dateMs));
  if ((await findMessage(database, id))?.systemId !== null) {
    return;
  }
  const storedMessages = await messageStore.insertMessages([
    createSystemMessage({ box: 'outbox', isMms, recipients, body, attachments, dateMs, subId }),
  ]);
  for (const storedMessage of storedMessages) {
    await linkSystemMessage(database, id, storedMessage);
  }
}

async function findOutgoingMessage(
  { database }: Services,
  messageId: number,
): Promise<OutgoingMessage | null> {
  const message = await findMessage(database, messageId);
  const thread = message && (await findThread(database, message.threadId));
  return message && thread && { ...message, recipients: toSenderKeys(thread.participantsKey) };
}
