import { runBackgroundTask } from '../../src/use-cases/events/run-background-task';
import { rebuildDatabase } from '../../src/use-cases/recovery/rebuild-database';
import { readUserData } from '../backup-steps';
import { createTemporaryDirectory } from '../create-temporary-directory';
import { createTestPhone, createUnstartedPhone } from '../create-test-phone';
import { listAllMessages, PERSON_ADDRESS, receiveSms } from '../messaging-steps';
import { createUpdatedPhone, RELEASED_USER_DATA } from '../released-database';
import { interruptAtEachCall } from './interrupt-at-each-call';

const OTHER_ADDRESS = '+919800000002';
const FIRST_THREAD_ID = 1;

const directory = createTemporaryDirectory();

function loadServices(appProcess) {
  return appProcess.loadServices();
}

function rebuildInProcess(appProcess) {
  return rebuildDatabase(appProcess.platformServices, () => appProcess.loadServices());
}

async function createPhoneWithQueuedSms() {
  const phone = createUnstartedPhone();
  phone.grantMessagingAccess();
  await phone.receiveSms({ address: PERSON_ADDRESS, body: 'Dinner?' });
  return phone;
}

async function createPhoneWithNotification() {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, 'Dinner?');
  return phone;
}

describe.each([
  ['a kill before any call', { type: 'kill', isAfterEffect: false }],
  ['a kill after any call', { type: 'kill', isAfterEffect: true }],
  ['a full disk at any call', { type: 'fullDisk' }],
])('%s', (_description, fault) => {
  test('of the first start loses no queued message', async () => {
    for await (const phone of interruptAtEachCall(createPhoneWithQueuedSms, loadServices, fault)) {
      await runBackgroundTask(phone);

      expect(await listAllMessages(phone)).toMatchObject([{ body: 'Dinner?' }]);
    }
  });

  test('of the start after an update loses no stored data', async () => {
    const createPhone = () => createUpdatedPhone(directory);

    for await (const phone of interruptAtEachCall(createPhone, loadServices, fault)) {
      expect(await readUserData(phone)).toMatchObject(RELEASED_USER_DATA);
    }
  });

  test('of a rebuild sends no reply from an older notification to another thread', async () => {
    const phones = interruptAtEachCall(createPhoneWithNotification, rebuildInProcess, fault);

    for await (const phone of phones) {
      await receiveSms(phone, OTHER_ADDRESS, 'Can I borrow your car?');
      phone.eventQueue.queueEvent({
        type: 'replyRequested',
        threadId: FIRST_THREAD_ID,
        body: 'Yes',
      });
      await runBackgroundTask(phone);

      const recipients = phone.telephony.sentMessages.map(({ address }) => address);
      expect(recipients).not.toContain(OTHER_ADDRESS);
    }
  });
});
