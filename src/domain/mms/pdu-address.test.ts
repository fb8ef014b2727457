import { fromPduAddress, toPduAddress } from './pdu-address';

test.each([
  ['+14155550101/TYPE=PLMN', '+14155550101'],
  ['4155550101/type=plmn@mms.example', '4155550101'],
  ['Maya <maya@example.com>', 'maya@example.com'],
  ['72975', '72975'],
])('reads %s as %s', (pduAddress, expected) => {
  expect(fromPduAddress(pduAddress)).toBe(expected);
});

test.each([
  ['+14155550101', '+14155550101/TYPE=PLMN'],
  ['maya@example.com', 'maya@example.com'],
])('writes %s as %s', (address, expected) => {
  expect(toPduAddress(address)).toBe(expected);
});
