import { createTestPhone } from '../../../test/create-test-phone';
import {
  BANK_ADDRESS,
  DEBIT_BODY,
  listAllMessages,
  receiveSms,
} from '../../../test/messaging-steps';
import { saveMerchantRule } from '../../database/spending/merchant-rules';
import { loadSpendingHistory } from './load-spending-history';

const JANUARY_MS = new Date(2027, 0, 1).getTime();

async function createPhoneWithTwoMerchants() {
  const phone = await createTestPhone();
  await receiveSms(phone, BANK_ADDRESS, DEBIT_BODY);
  await receiveSms(phone, BANK_ADDRESS, 'Your A/c debited INR 386.00 at Swiggy');
  return phone;
}

test.each([{ merchantKey: 'freshmart' }, { category: 'groceries' }])(
  'lists only the entries that match %j',
  async (filter) => {
    const phone = await createPhoneWithTwoMerchants();

    const { entries } = await loadSpendingHistory(phone, JANUARY_MS, 'INR', filter);

    expect(entries).toMatchObject([{ merchantName: 'FreshMart' }]);
  },
);

test('finds a renamed merchant by messageId', async () => {
  const phone = await createPhoneWithTwoMerchants();
  const [message] = await listAllMessages(phone);
  await saveMerchantRule(phone.database, {
    merchantKey: 'freshmart',
    name: 'Corner Shop',
    category: 'food',
  });

  const { entries } = await loadSpendingHistory(phone, JANUARY_MS, 'INR', {
    merchantKey: 'previousname',
    messageId: message.id,
  });

  expect(entries).toMatchObject([{ merchantName: 'Corner Shop' }]);
});
