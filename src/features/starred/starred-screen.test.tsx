import { screen } from '@testing-library/react-native';

import { createPhoneWithThread } from '../../../test/inbox-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressRole } from '../../../test/screen-steps';
import { updateMessages } from '../../database/messages/update-messages';

test('Undo restores a message’s star', async () => {
  const { phone, message } = await createPhoneWithThread();
  await updateMessages(phone.database, [message.id], { isStarred: 1 });
  await renderApp(phone, '/starred');
  await pressRole('radio', 'Messages');
  await pressButton('Unstar');
  await screen.findByText('No starred messages');

  await pressButton('Undo');

  expect(await screen.findByText('Hello')).toBeOnTheScreen();
});
