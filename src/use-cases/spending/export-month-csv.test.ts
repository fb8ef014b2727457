import { parse } from 'papaparse';

import { createTestPhone } from '../../../test/create-test-phone';
import { BANK_ADDRESS, DEBIT_BODY, receiveSms } from '../../../test/messaging-steps';
import { exportMonthCsv } from './export-month-csv';
import { loadMonthSpending } from './load-month-spending';

async function exportAlert(body) {
  const phone = await createTestPhone();
  await receiveSms(phone, BANK_ADDRESS, body);
  await exportMonthCsv(phone, await loadMonthSpending(phone, new Date(2027, 0).getTime(), 'INR'));
  const [{ bytes }] = phone.documents.savedDocuments;
  return {
    bytes,
    rows: parse(new TextDecoder().decode(bytes), { delimiter: ',', header: true }).data,
  };
}

test('exports the amount as a plain number', async () => {
  const { rows } = await exportAlert(DEBIT_BODY);

  expect(rows).toMatchObject([
    { Date: '2027-01-15 12:00', Merchant: 'FreshMart', Spent: '1250.00' },
  ]);
});

test.each([
  [DEBIT_BODY, 'Groceries'],
  ['Rs.92,000.00 credited to A/c XX4821 from Northwind Labs.', ''],
])('exports %j with the category %j', async (body, expectedCategory) => {
  const { rows } = await exportAlert(body);

  expect(rows).toMatchObject([{ Category: expectedCategory }]);
});

test('starts with a byte order mark', async () => {
  const { bytes } = await exportAlert(DEBIT_BODY);

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['=SUM("a","b")\n', '+ ', '- ', '@ ', ' = '])(
  'escapes a message that starts with %j',
  async (prefix) => {
    const { rows } = await exportAlert(prefix + DEBIT_BODY);

    expect(rows[0].Message).toBe(`'${prefix}${DEBIT_BODY}`);
  },
);
