import { parseAddress } from './parse-address';

test.each([
  ['098123 45678', 'IN', '+919812345678', 'phoneNumber'],
  ['919812345678', 'IN', '+919812345678', 'phoneNumber'],
  ['(415) 555-0132', 'US', '+14155550132', 'phoneNumber'],
  ['\u202a+1 415-555-0132\u202c', 'IN', '+14155550132', 'phoneNumber'],
  ['06 12 34 56 78', 'FR', '+33612345678', 'phoneNumber'],
  ['242-73', 'US', '24273', 'shortCode'],
  ['57575711', 'IN', '57575711', 'shortCode'],
  ['VM-HDFCBK-S', 'IN', 'HDFCBK', 'header'],
  ['ad-hdfcbk', 'IN', 'HDFCBK', 'header'],
  ['JD-650025-P', 'IN', '650025', 'header'],
  ['T-Mobile', 'US', 'T-MOBILE', 'header'],
  ['Ana@Example.com', 'US', 'ana@example.com', 'email'],
])('reads %s in %s as %s', (address, countryCode, senderKey, kind) => {
  expect(parseAddress(address, countryCode)).toMatchObject({ senderKey, kind });
});

test('reads the suffix of an Indian header', () => {
  expect(parseAddress('VM-MYNTRA-P', 'IN').headerSuffix).toBe('P');
});
