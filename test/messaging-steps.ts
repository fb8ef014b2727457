import { listMessages } from '../src/database/messages/get-messages';
import { getThreads } from '../src/database/threads/get-threads';
import { createSystemMessage, type NewSystemMessage } from '../src/domain/messages/system-message';
import { DAY_MS, SECOND_MS } from '../src/domain/time/durations';
import { runBackgroundTask } from '../src/use-cases/events/run-background-task';
import { sendMessage } from '../src/use-cases/sending/send-message';
import { openThread } from '../src/use-cases/threads/open-thread';
import { TEST_TIME_MS, type TestPhone } from './create-test-phone';

export const PERSON_ADDRESS = '+919812345678';
export const BANK_ADDRESS = 'VM-HDFCBK';
export const DEBIT_BODY = 'Your A/c debited INR 1,250.00 at FreshMart';
export const OFFER_BODY = 'Mega sale! Flat 40% off on all shoes this weekend. Shop now. T&C apply';
export const SCAM_BODY =
  'Your HDFC account is blocked. Update your KYC immediately at http://hdfc-kyc.example/update.apk';

/** Receives an SMS, runs the background task, and resolves to the stored message and its thread. */
export async function receiveSms(
  phone: TestPhone,
  address: string | null,
  body: string,
  subId?: number,
) {
  phone.clock.advanceTime(SECOND_MS);
  await phone.receiveSms({ address, body, subId });
  await runBackgroundTask(phone);
  return getNewestMessage(phone);
}

/** Sends an SMS, processes its results, and resolves to the stored message and its thread. */
export async function sendSms(phone: TestPhone, address: string, body: string) {
  phone.clock.advanceTime(SECOND_MS);
  const threadId = await openThread(phone, [address]);
  await sendMessage(phone, { threadId, body, attachments: [], chosenSubId: null });
  await runBackgroundTask(phone);
  return getNewestMessage(phone);
}

/** Writes to the system store as another app would. The default is an SMS received yesterday. */
export function addSystemMessage(phone: TestPhone, fields: Partial<NewSystemMessage> = {}) {
  return phone.messageStore.addMessage(
    createSystemMessage({
      box: 'inbox',
      sender: PERSON_ADDRESS,
      body: 'Hello',
      dateMs: TEST_TIME_MS - DAY_MS,
      ...fields,
    }),
  );
}

export async function getNewestMessage(phone: TestPhone) {
  const message = (await listAllMessages(phone)).at(-1)!;
  const thread = (await getThreads(phone.database, [message.threadId])).get(message.threadId)!;
  return { message, thread };
}

/** Oldest first. */
export async function listAllMessages({ database }: TestPhone) {
  const rows = await database.selectFrom('messages').select('id').execute();
  return listMessages(
    database,
    rows.map(({ id }) => id),
  );
}

/** Lists the threads that are not empty, in the order of their creation. */
export async function listAllThreads({ database }: TestPhone) {
  const rows = await database
    .selectFrom('threads')
    .select('id')
    .where('lastActivityAtMs', 'is not', null)
    .execute();
  const threads = await getThreads(
    database,
    rows.map(({ id }) => id),
  );
  return [...threads.values()];
}
