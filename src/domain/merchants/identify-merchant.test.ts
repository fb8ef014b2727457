import { identifyMerchant } from './identify-merchant';

test.each(['SWIGGY*BLR', 'swiggy@icici', 'PYU*Swiggy Food', 'swiggyupi@axb', 'Bundl Technologies'])(
  'identifies %s as Swiggy',
  (rawMerchant) => {
    expect(identifyMerchant(rawMerchant)).toEqual({
      merchantKey: 'swiggy',
      name: 'Swiggy',
      category: 'food',
    });
  },
);

test.each([
  ['SQ *BLUE DOOR CAFE 0412', 'Blue Door Cafe'],
  ['JUNIPER MARKET #212', 'Juniper Market'],
  ['M/S ORCHID HARDWARES PVT LTD', 'Orchid Hardwares'],
  ["O'MALLEY'S BBQ", "O'Malley's BBQ"],
  ['FreshMart', 'FreshMart'],
  ['devyani.rao-1@okicici', 'Devyani Rao'],
  ['9800000123@ybl', '9800000123@ybl'],
  ['शर्मा किराना', 'शर्मा किराना'],
  ['***', '***'],
])('shows %s as %s', (rawMerchant, name) => {
  expect(identifyMerchant(rawMerchant).name).toBe(name);
});

test('gives one key to the spellings of an unknown merchant', () => {
  const spellings = ['FreshMart', 'FRESH MART 0412', 'freshmart@okaxis'];

  const keys = spellings.map((spelling) => identifyMerchant(spelling).merchantKey);

  expect(keys).toEqual(['freshmart', 'freshmart', 'freshmart']);
});

test('prefers the longest known spelling', () => {
  expect(identifyMerchant('UBER *EATS').name).toBe('Uber Eats');
});

test('identifies a name that the bank truncated', () => {
  expect(identifyMerchant('AVENUE SUPE').name).toBe('DMart');
});

test.each(['ZARA KHAN', 'Olaf Svensson', 'Sarah Baker'])(
  'does not classify the person %s as a shop',
  (rawMerchant) => {
    expect(identifyMerchant(rawMerchant).category).toBe('other');
  },
);

test.each([
  ['COLLEGE PHARMACY', 'health'],
  ['sharmamedicals@okaxis', 'health'],
  ['GUPTA KIRANA STORE', 'groceries'],
  ['SAFEWAY FUEL 1490', 'fuel'],
])('infers the category of %s from its trade', (rawMerchant, category) => {
  expect(identifyMerchant(rawMerchant).category).toBe(category);
});
