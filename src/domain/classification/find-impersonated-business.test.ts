import { findImpersonatedBusiness } from './find-impersonated-business';

test('returns the business that is named beside a link to another domain', () => {
  expect(findImpersonatedBusiness('USPS: pay the fee at parcel-fee.top')?.name).toBe('USPS');
});

test.each([
  ['the link is its own', 'USPS: track at usps.com/track'],
  ['the link is its name in another country', 'Netflix: see netflix.de/account'],
  ['there is no link', 'USPS: your parcel was delivered'],
  ['no business is named', 'Pay the fee at parcel-fee.top'],
])('returns null when %s', (_name, body) => {
  expect(findImpersonatedBusiness(body)).toBeNull();
});
