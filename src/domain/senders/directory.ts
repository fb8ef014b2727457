import type { Business } from './business';

export const BUSINESSES: Business[] = [
  {
    name: 'HDFC Bank',
    kind: 'bank',
    senderKeys: ['HDFCBK'],
    domains: ['hdfcbank.com', 'hdfc.bank.in'],
    brandNames: ['hdfc'],
  },
];

export function findBusiness(senderKey: string): Business | null {
  return BUSINESSES.find(({ senderKeys }) => senderKeys.includes(senderKey)) ?? null;
}
