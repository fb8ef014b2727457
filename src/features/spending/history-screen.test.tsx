import { fireEvent, screen } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import { BANK_ADDRESS, DEBIT_BODY, receiveSms } from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/screen-steps';
import { saveMerchantRule } from '../../database/spending/merchant-rules';

test('the screen of a renamed merchant follows a second rename', async () => {
  const phone = await createTestPhone();
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  await saveMerchantRule(phone.database, {
    merchantKey: 'freshmart',
    name: 'Corner Shop',
    category: 'groceries',
  });
  await renderApp(phone, '/spending/merchants');
  await pressButton(/Corner Shop/);

  await fireEvent(await screen.findByRole('button', { name: /Groceries/ }), 'longPress');
  await fireEvent.changeText(await screen.findByDisplayValue('Corner Shop'), 'Green Basket');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Green Basket' })).toBeOnTheScreen();
});
