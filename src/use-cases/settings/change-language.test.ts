import { createTestPhone } from '../../../test/create-test-phone';
import { changeLanguage } from './change-language';

test('renames the notification channels', async () => {
  const phone = await createTestPhone();

  await changeLanguage(phone, 'de');

  expect(phone.notifier.getState().labels.channelNames.people).toBe('Personen');
});
