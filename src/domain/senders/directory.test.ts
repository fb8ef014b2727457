import { getDomain } from 'tldts';
import { BUSINESS_KINDS } from './business';
import { BUSINESSES, findBusiness } from './directory';

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('BUSINESSES', () => {
  test('has at least 400 entries', () => {
    expect(BUSINESSES.length).toBeGreaterThanOrEqual(400);
  });

  test.each(['name', 'senderKeys', 'domains', 'brandNames'] as const)(
    'has no duplicate value in %s',
    (field) => {
      expect(findDuplicates(BUSINESSES.flatMap((business) => business[field]))).toEqual([]);
    },
  );

  test('uses only the declared kinds', () => {
    expect(BUSINESSES.filter(({ kind }) => !BUSINESS_KINDS.includes(kind))).toEqual([]);
  });

  test('lists only bare headers and short codes as senderKeys', () => {
    const senderKeys = BUSINESSES.flatMap((business) => business.senderKeys);

    expect(senderKeys.filter((senderKey) => !/^(?:[A-Z]{6}|\d{5,6})$/.test(senderKey))).toEqual([]);
  });

  test('lists a domain for every business', () => {
    expect(BUSINESSES.filter(({ domains }) => domains.length === 0)).toEqual([]);
  });

  test('lists only registrable domains', () => {
    const domains = BUSINESSES.flatMap((business) => business.domains);

    expect(domains.filter((domain) => getDomain(domain) !== domain)).toEqual([]);
  });

  test('lists brandNames in lower case', () => {
    const brandNames = BUSINESSES.flatMap((business) => business.brandNames);

    expect(brandNames.filter((brandName) => brandName !== brandName.toLowerCase())).toEqual([]);
  });
});

describe('findBusiness', () => {
  test.each([
    ['HDFCBK', 'HDFC Bank'],
    ['SBIUPI', 'State Bank of India'],
    ['SBICRD', 'SBI Card'],
    ['24273', 'Chase'],
    ['28777', 'USPS'],
  ])('maps %s to %s', (senderKey, expectedName) => {
    expect(findBusiness(senderKey)?.name).toBe(expectedName);
  });

  test.each(['HDFCBX', '+12025550123', 'constructor', ''])('returns null for "%s"', (senderKey) => {
    expect(findBusiness(senderKey)).toBeNull();
  });
});
