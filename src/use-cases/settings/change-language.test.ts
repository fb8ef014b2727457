import { createTestPhone } from '../../../test/create-test-phone';
import { i18n } from '../../i18n/i18n';
import { changeLanguage } from './change-language';

test('renames the notification channels', async () => {
  const phone = await createTestPhone();
  i18n.addResource('de', 'translation', 'notifications.channels.people', 'Personen');

  await changeLanguage(phone, 'de');

  expect(phone.notifier.getState().labels.channelNames.people).toBe('Personen');
});
