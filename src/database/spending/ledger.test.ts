import { createTestPhone } from '../../../test/create-test-phone';
import { BANK_ADDRESS, receiveSms } from '../../../test/messaging-steps';
import { getMessageEntries } from './ledger';

test("a message's entry is a transfer when the other side is in another thread", async () => {
  const phone = await createTestPhone();
  const { message } = await receiveSms(
    phone,
    BANK_ADDRESS,
    'Rs 5,000.00 debited from A/c XX4821. IMPS Ref 700412345678',
  );
  await receiveSms(phone, 'JD-ICICIT', 'Rs 5,000.00 credited to A/c XX7702. IMPS Ref 700412345678');

  const entries = await getMessageEntries(phone.database, [message.id]);

  expect(entries.get(message.id).type).toBe('transfer');
});
