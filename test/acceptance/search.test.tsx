import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/time/durations';
import { syncMessages } from '../../src/use-cases/sync/sync-messages';
import { createTestPhone, TEST_TIME_MS } from '../create-test-phone';
import { addSystemMessage } from '../messaging-steps';
import { renderApp } from '../render-app';
import { pressButton, typeText } from '../screen-steps';

test('check 12: a search hit opens an old message in its thread', async () => {
  const phone = await createTestPhone();
  addSystemMessage(phone, {
    body: 'The locker code is heron',
    dateMs: TEST_TIME_MS - 900 * DAY_MS,
  });
  for (let index = 1; index <= 400; index++) {
    addSystemMessage(phone, {
      body: `Later text ${index}`,
      dateMs: TEST_TIME_MS - (500 - index) * DAY_MS,
    });
  }
  await syncMessages(phone);
  await renderApp(phone, '/search');

  await typeText('Search messages', 'heron');
  await pressButton(/locker code/);

  expect(await screen.findByText('Later text 1')).toBeOnTheScreen();
  expect(screen.getByText('The locker code is heron')).toBeOnTheScreen();
});
