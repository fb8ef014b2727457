import { screen } from '@testing-library/react-native';

import { createTestPhone } from '../create-test-phone';
import { PERSON_ADDRESS, receiveSms, SCAM_BODY } from '../messaging-steps';
import { renderApp } from '../render-app';
import { pressButton, pressRole } from '../screen-steps';

test('check 3: a scam sits under Spam, and its link cannot be tapped', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, PERSON_ADDRESS, SCAM_BODY);
  await renderApp(phone);

  await pressRole('tab', /Spam/);
  await pressButton(/98123 45678/);
  await screen.findByText('Links are turned off');

  expect(screen.getByText(SCAM_BODY)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});
