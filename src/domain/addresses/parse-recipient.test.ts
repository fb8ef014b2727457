import { parseRecipient } from './parse-recipient';

test.each([
  ['98123 45678', '+919812345678'],
  ['+1 (415) 555-0132', '+14155550132'],
  ['1909', '1909'],
  ['Ana@example.com', 'ana@example.com'],
])('accepts %s', (address, senderKey) => {
  expect(parseRecipient(address, 'IN')).toMatchObject({ senderKey });
});

test.each(['', '12', '9812345', '+1415', 'HDFCBK', 'ana@'])('rejects %j', (address) => {
  expect(parseRecipient(address, 'IN')).toBeNull();
});
