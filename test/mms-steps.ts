import type { IncomingMms } from '../dev/fakes/fake-mms-transport';
import { decodePdu } from '../src/domain/mms/decode-pdu';
import { SECOND_MS } from '../src/domain/time/durations';
import { runBackgroundTask } from '../src/use-cases/events/run-background-task';
import type { SendRequest } from '../src/use-cases/sending/queue-message';
import { sendMessage } from '../src/use-cases/sending/send-message';
import { openThread } from '../src/use-cases/threads/open-thread';
import type { TestPhone } from './create-test-phone';
import { getNewestMessage } from './messaging-steps';

export const MAYA_ADDRESS = '+14155550101';
export const OMAR_ADDRESS = '+14155550102';
export const PHOTO = {
  contentType: 'image/jpeg',
  fileName: 'beach.jpg',
  bytes: Uint8Array.from({ length: 512 }, (_, index) => index % 256),
};

/** Runs the background task until the carrier's replies queue no further event. */
export async function processAllEvents(phone: TestPhone) {
  do {
    await runBackgroundTask(phone);
  } while ((await phone.eventQueue.listEvents()).length > 0);
}

/** Receives an MMS through the carrier, and resolves to the newest message and its thread. */
export async function receiveMms(phone: TestPhone, mms: Partial<IncomingMms> = {}) {
  phone.clock.advanceTime(SECOND_MS);
  await phone.mmsTransport.receiveMms({ from: MAYA_ADDRESS, body: 'Look', ...mms });
  await processAllEvents(phone);
  return getNewestMessage(phone);
}

/** Sends a message, processes the carrier's replies, and resolves to it and its thread. */
export async function sendMms(
  phone: TestPhone,
  recipients: string[],
  request: Partial<SendRequest> = {},
) {
  phone.clock.advanceTime(SECOND_MS);
  const threadId = await openThread(phone, recipients);
  await sendMessage(phone, {
    threadId,
    body: 'Hello',
    attachments: [],
    chosenSubId: null,
    ...request,
  });
  await processAllEvents(phone);
  return getNewestMessage(phone);
}

export async function writeAttachment(phone: TestPhone, { contentType, fileName, bytes } = PHOTO) {
  const uri = phone.files.documentDirectoryUri + phone.files.createUniqueName();
  await phone.files.writeBytes(uri, bytes);
  return { uri, contentType, fileName, sizeBytes: bytes.length };
}

export function listSentPdus(phone: TestPhone) {
  return phone.mmsTransport.sentMessages.map(({ pdu }) => decodePdu(pdu));
}

export function listResponsePdus(phone: TestPhone) {
  return phone.mmsTransport.acknowledgements.map(({ pdu }) => decodePdu(pdu));
}
