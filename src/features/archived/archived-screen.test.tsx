import { screen } from '@testing-library/react-native';

import { createPhoneWithThread } from '../../../test/inbox-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/screen-steps';
import { updateThreads } from '../../use-cases/threads/update-threads';

test('Unarchive removes the thread from the list', async () => {
  const { phone, thread } = await createPhoneWithThread();
  await updateThreads(phone, [thread.id], { isArchived: true });
  await renderApp(phone, '/archived');

  await pressButton('Unarchive');

  expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
});
