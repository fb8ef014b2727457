import { createTestPhone } from '../../../test/create-test-phone';
import { PERSON_ADDRESS } from '../../../test/messaging-steps';
import { getDraft } from '../../database/drafts';
import { startDraft } from '../threads/start-draft';
import { LOCATION_TIMEOUT_MS } from './find-location-url';
import { sendCheckIn } from './send-check-in';

const CHECK_IN = { senderKey: PERSON_ADDRESS, text: 'I arrived safely', shouldAddLocation: true };

async function createPhoneWithLocation() {
  const phone = await createTestPhone();
  phone.permissions.setStatus('location', 'granted');
  return phone;
}

afterEach(() => jest.useRealTimers());

test('appends a map link', async () => {
  const phone = await createPhoneWithLocation();

  await sendCheckIn(phone, CHECK_IN);

  expect(phone.telephony.sentMessages).toMatchObject([
    { body: 'I arrived safely\nhttps://maps.google.com/?q=12.97623,77.59291' },
  ]);
});

test('omits the location unless it is requested', async () => {
  const phone = await createPhoneWithLocation();

  await sendCheckIn(phone, { ...CHECK_IN, shouldAddLocation: false });

  expect(phone.telephony.sentMessages).toMatchObject([{ body: CHECK_IN.text }]);
});

test('sends without the location permission', async () => {
  const phone = await createTestPhone();

  await sendCheckIn(phone, CHECK_IN);

  expect(phone.telephony.sentMessages).toMatchObject([{ body: CHECK_IN.text }]);
});

test('sends after the location times out', async () => {
  const phone = await createPhoneWithLocation();
  phone.media.location = 'noFix';
  jest.useFakeTimers();

  const pendingCheckIn = sendCheckIn(phone, CHECK_IN);
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  await pendingCheckIn;

  expect(phone.telephony.sentMessages).toMatchObject([{ body: CHECK_IN.text }]);
});

test('keeps the draft of the thread', async () => {
  const phone = await createTestPhone();
  const threadId = await startDraft(phone, [PERSON_ADDRESS], { body: 'Also', attachments: [] });

  await sendCheckIn(phone, CHECK_IN);

  expect((await getDraft(phone.database, threadId)).body).toBe('Also');
});
