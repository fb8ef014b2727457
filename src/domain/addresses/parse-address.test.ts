import { parseAddress } from './parse-address';

test.each([
  ['098123 45678', 'IN', '+919812345678', 'phoneNumber'],
  ['919812345678', 'IN', '+919812345678', 'phoneNumber'],
  ['919812345678', 'US', '+919812345678', 'phoneNumber'],
  ['00919812345678', 'US', '+919812345678', 'phoneNumber'],
  ['9198123456', 'IN', '+919198123456', 'phoneNumber'],
  ['14155550132', 'IN', '+14155550132', 'phoneNumber'],
  ['447911123456', 'IN', '+447911123456', 'phoneNumber'],
  ['18002026161', 'IN', '+9118002026161', 'phoneNumber'],
  ['13122345678', 'CN', '+8613122345678', 'phoneNumber'],
  ['1410100001', 'US', '1410100001', 'phoneNumber'],
  ['900080004102', 'US', '900080004102', 'phoneNumber'],
  ['(415) 555-0132', 'US', '+14155550132', 'phoneNumber'],
  ['\u202a+1 415-555-0132\u202c', 'IN', '+14155550132', 'phoneNumber'],
  ['06 12 34 56 78', 'FR', '+33612345678', 'phoneNumber'],
  ['242-73', 'US', '24273', 'shortCode'],
  ['57575711', 'IN', '57575711', 'shortCode'],
  ['+9157575', 'IN', '57575', 'shortCode'],
  ['VM-HDFCBK-S', 'IN', 'HDFCBK', 'header'],
  ['ad-hdfcbk', 'IN', 'HDFCBK', 'header'],
  ['JD-650025-P', 'IN', '650025', 'header'],
  ['VMHDFCBK', 'IN', 'HDFCBK', 'header'],
  ['VMHDFCBKS', 'IN', 'HDFCBK', 'header'],
  ['VM HDFCBK', 'IN', 'HDFCBK', 'header'],
  ['JD650025', 'IN', '650025', 'header'],
  ['VMACMEXY-P', 'IN', 'ACMEXY', 'header'],
  ['AXISBANK', 'IN', 'AXISBANK', 'header'],
  ['VODAFONE', 'IN', 'VODAFONE', 'header'],
  ['VM-HDFCBK\0', 'IN', 'HDFCBK', 'header'],
  ['Air\nIndia', 'IN', 'AIR INDIA', 'header'],
  ['T-Mobile', 'US', 'T-MOBILE', 'header'],
  ['Ana@Example.com', 'US', 'ana@example.com', 'email'],
])('reads %s in %s as %s', (address, countryCode, senderKey, kind) => {
  expect(parseAddress(address, countryCode)).toMatchObject({ senderKey, kind });
});

test.each(['VM-MYNTRA-P', 'VMMYNTRAP'])('reads the suffix of the header %s', (address) => {
  expect(parseAddress(address, 'IN').headerSuffix).toBe('P');
});
