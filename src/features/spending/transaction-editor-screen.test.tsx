import { waitFor } from '@testing-library/react-native';

import { createTestPhone } from '../../../test/create-test-phone';
import { BANK_ADDRESS, DEBIT_BODY, receiveSms } from '../../../test/messaging-steps';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressRole } from '../../../test/screen-steps';
import { saveCorrection } from '../../database/spending/corrections';
import { listMerchantRules } from '../../database/spending/merchant-rules';

async function saveForm(app) {
  await pressButton('Save');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
}

test("the edit button of a message's amount card opens the editor", async () => {
  const phone = await createTestPhone();
  const { message } = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  const app = await renderApp(phone, `/thread/${message.threadId}`);

  await pressButton('Edit transaction');

  expect(app.getPathname()).toBe(`/spending/transaction/${message.id}`);
});

test('a changed category applies to the merchant by default', async () => {
  const phone = await createTestPhone();
  const { message } = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  const app = await renderApp(phone, `/spending/transaction/${message.id}`);

  await pressRole('checkbox', 'Health');
  await saveForm(app);

  expect(await listMerchantRules(phone.database)).toMatchObject([{ category: 'health' }]);
});

test('a name given to one transaction does not spread to its merchant on a later edit', async () => {
  const phone = await createTestPhone();
  const { message } = await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  await saveCorrection(phone.database, message.id, {
    type: 'debit',
    amountMinor: 125_000,
    currency: 'INR',
    merchantName: 'Birthday cake',
    category: 'food',
    isExcluded: false,
  });

  await saveForm(await renderApp(phone, `/spending/transaction/${message.id}`));

  expect(await listMerchantRules(phone.database)).toEqual([]);
});
