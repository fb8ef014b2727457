import { act, screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import { createPhoneWithThread } from '../../../test/inbox-steps';
import { PERSON_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressRole, typeText } from '../../../test/screen-steps';
import { insertBlockedPhrase } from '../../database/blocked-phrases';
import { blockThread } from '../../use-cases/blocking/block-thread';

test('Undo restores a block', async () => {
  const { phone, thread } = await createPhoneWithThread();
  await blockThread(phone, thread.id, { extent: 'allMessages', report: null });
  await renderApp(phone, '/blocked');
  await pressButton('Unblock Asha');
  await screen.findByText('No blocked senders');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Unblock Asha' })).toBeOnTheScreen();
});

test('an added phrase blocks later messages', async () => {
  const phone = await createTestPhone();
  await renderApp(phone, '/blocked');
  await pressRole('radio', 'Phrases');
  await pressButton('Add phrase');
  await typeText('Word or phrase', ' rummy ');
  await pressButton('Block');
  await screen.findByRole('button', { name: 'Remove rummy' });

  const { message } = await act(() => receiveSms(phone, PERSON_ADDRESS, 'Rummy tonight?'));

  expect(message.isBlocked).toBe(true);
});

test('a removed phrase leaves the list', async () => {
  const phone = await createTestPhone();
  await insertBlockedPhrase(phone.database, 'rummy');
  await renderApp(phone, '/blocked');
  await pressRole('radio', 'Phrases');

  await pressButton('Remove rummy');

  expect(await screen.findByText('No blocked phrases')).toBeOnTheScreen();
});
