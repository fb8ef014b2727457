import { act, screen } from '@testing-library/react-native';

import { createTestPhone } from '../create-test-phone';
import { BANK_ADDRESS, DEBIT_BODY } from '../messaging-steps';
import { renderApp } from '../render-app';
import { pressButton, pressRole } from '../screen-steps';

async function openTransactionsTab(bodies) {
  const phone = await createTestPhone();
  await renderApp(phone);
  for (const body of bodies) {
    await act(() => phone.receiveSms({ address: BANK_ADDRESS, body }));
  }
  await pressRole('tab', /Transactions/);
}

test('a debit alert appears under Transactions', async () => {
  await openTransactionsTab([DEBIT_BODY]);

  expect(await screen.findByText('₹1,250.00 spent at FreshMart')).toBeOnTheScreen();
});

test('Spending shows a debit with its merchant on top', async () => {
  await openTransactionsTab([DEBIT_BODY]);

  await pressButton(/Spent in January/);

  expect(await screen.findByText('Top merchants')).toBeOnTheScreen();
  expect(screen.getByText('Spent').parent).toHaveTextContent('Spent₹1,250.00');
  expect(screen.getByRole('button', { name: /^FreshMart\s*₹1,250$/ })).toBeOnTheScreen();
});

test('Spending is empty without bank messages', async () => {
  await openTransactionsTab([]);

  await pressButton(/Spent in January/);

  expect(await screen.findByText('No bank messages this month')).toBeOnTheScreen();
});
