import { fireEvent, screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import { BANK_ADDRESS, DEBIT_BODY, receiveSms } from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';

test('the decrement action of the daily chart selects the previous day', async () => {
  const phone = await createTestPhone();
  phone.clock.setTime(new Date(2027, 0, 22, 12).getTime());
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  await renderApp(phone, '/spending');

  await fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(screen.getByText('Spent on Jan 21')).toBeOnTheScreen();
});
