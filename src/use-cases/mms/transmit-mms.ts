import {
  createTransactionId,
  encodeSendRequest,
  getEncodedSizeBytes,
} from '../../domain/mms/encode-pdu';
import type { Services } from '../../services/services';
import type { OutgoingMessage } from '../sending/dispatch-message';
import { recordSendResult } from '../sending/record-send-result';
import { getMmsLimitBytes } from './measure-mms';

export async function transmitMms(services: Services, message: OutgoingMessage): Promise<void> {
  const { clock, files, mmsTransport } = services;
  if (getEncodedSizeBytes(message) > (await getMmsLimitBytes(services, message.subId))) {
    return recordSendResult(services, message.id, { type: 'failed', failure: 'tooLarge' });
  }
  const attachments = await Promise.all(
    message.attachments.map(async (attachment) => ({
      ...attachment,
      bytes: await files.readBytes(attachment.uri),
    })),
  );
  const transactionId = createTransactionId(message.id, clock.getTimeMs());
  const pdu = encodeSendRequest({ ...message, transactionId, attachments });
  await mmsTransport.sendMms(pdu, message.subId, message.id);
}
