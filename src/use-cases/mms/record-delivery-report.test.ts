import { encodeDeliveryReport } from '../../../dev/fakes/carrier-pdus';
import { US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone } from '../../../test/create-test-phone';
import { getNewestMessage } from '../../../test/messaging-steps';
import { MAYA_ADDRESS, OMAR_ADDRESS, processAllEvents, sendMms } from '../../../test/mms-steps';
import { findSend } from '../../database/sends';
import { DELIVERY_STATUSES } from '../../domain/mms/pdu';
import { retryMessage } from '../sending/retry-message';

const { expired, retrieved } = DELIVERY_STATUSES;

async function createPhoneWithSentGroupMessage() {
  const phone = await createTestPhone();
  phone.mmsTransport.carrier.deliveryStatus = null;
  await sendMms(phone, [MAYA_ADDRESS, OMAR_ADDRESS], { chosenSubId: US_SIM.subId });
  return phone;
}

/** Pushes a report for the newest message, and resolves to that message. */
async function receiveReport(phone, recipient, status) {
  const { message } = await getNewestMessage(phone);
  const { mmsMessageId } = await findSend(phone.database, message.id);
  const report = encodeDeliveryReport(mmsMessageId, recipient, status);
  await phone.mmsTransport.pushPdu(report, US_SIM.subId);
  await processAllEvents(phone);
  return (await getNewestMessage(phone)).message;
}

test.each([
  ['delivered', 'every member has it', [MAYA_ADDRESS, retrieved], [OMAR_ADDRESS, retrieved]],
  [
    'delivered',
    'a report has a national number',
    [MAYA_ADDRESS, retrieved],
    ['4155550102', retrieved],
  ],
  ['sent', 'one member reports twice', [MAYA_ADDRESS, retrieved], [MAYA_ADDRESS, retrieved]],
  ['sent', 'only one member has it', [MAYA_ADDRESS, retrieved], [OMAR_ADDRESS, expired]],
  ['failed', 'no member has it', [MAYA_ADDRESS, expired], [OMAR_ADDRESS, expired]],
])('a group message is %s when %s', async (expected, _condition, firstReport, secondReport) => {
  const phone = await createPhoneWithSentGroupMessage();

  await receiveReport(phone, ...firstReport);
  const message = await receiveReport(phone, ...secondReport);

  expect(message.status).toBe(expected);
});

test('a retry discards the reports of the previous attempt', async () => {
  const phone = await createPhoneWithSentGroupMessage();
  await receiveReport(phone, MAYA_ADDRESS, expired);
  const { id } = await receiveReport(phone, OMAR_ADDRESS, expired);

  await retryMessage(phone, id, null);
  await processAllEvents(phone);
  const message = await receiveReport(phone, MAYA_ADDRESS, expired);

  expect(message.status).toBe('sent');
});
