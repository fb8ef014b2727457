import { createTestPhone } from '../../../test/create-test-phone';
import { PERSON_ADDRESS, receiveSms, SCAM_BODY } from '../../../test/messaging-steps';
import { updateThreads } from '../threads/update-threads';

test.each([
  ['unarchives a thread', false, 'Are you there?', false],
  ['leaves a muted thread archived', true, 'Are you there?', true],
  ['leaves a thread archived when the message is a scam', false, SCAM_BODY, true],
])('%s', async (_description, isMuted, body, isArchivedExpected) => {
  const phone = await createTestPhone();
  const { message } = await receiveSms(phone, PERSON_ADDRESS, 'Hello');
  await updateThreads(phone, [message.threadId], { isArchived: true, isMuted });

  const { thread } = await receiveSms(phone, PERSON_ADDRESS, body);

  expect(thread.isArchived).toBe(isArchivedExpected);
});

test('notifies when the contact lookup fails', async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone.contacts, 'findContactNumber').mockRejectedValue(new Error('Provider died'));

  await receiveSms(phone, PERSON_ADDRESS, 'Hello');

  expect(phone.notifier.postedNotifications).toHaveLength(1);
});
