import { transferBackup } from '../../../test/backup-steps';
import { createTestPhone } from '../../../test/create-test-phone';
import { listAllMessages } from '../../../test/messaging-steps';
import { MAYA_ADDRESS, processAllEvents } from '../../../test/mms-steps';
import { runBackgroundTask } from '../events/run-background-task';

describe('an MMS that was stored without its placeholder being deleted', () => {
  let oldPhone;
  let newPhone;
  beforeEach(async () => {
    oldPhone = await createTestPhone();
    newPhone = await createTestPhone();
    const deleteMessages = () => Promise.reject(new Error('ENOSPC'));
    const messageStore = { ...oldPhone.messageStore, deleteMessages };
    await oldPhone.mmsTransport.receiveMms({ from: MAYA_ADDRESS, body: 'Look' });
    await Promise.allSettled([processAllEvents({ ...oldPhone, messageStore })]);
  });

  test('is backed up once', async () => {
    await transferBackup(oldPhone, newPhone);

    expect(await listAllMessages(newPhone)).toMatchObject([{ body: 'Look' }]);
  });

  test('is backed up once without the SMS role', async () => {
    oldPhone.smsRole.setHeld(false);

    await transferBackup(oldPhone, newPhone);

    expect(await listAllMessages(newPhone)).toMatchObject([{ body: 'Look' }]);
  });
});

test('a placeholder is backed up while its download result is queued', async () => {
  const oldPhone = await createTestPhone();
  const newPhone = await createTestPhone();
  await oldPhone.mmsTransport.receiveMms({ from: MAYA_ADDRESS, body: 'Look' });
  await runBackgroundTask(oldPhone);

  await transferBackup(oldPhone, newPhone);

  expect(await listAllMessages(newPhone)).toMatchObject([{ download: { transactionId: 'N1' } }]);
});
