import type { Business } from '../senders/business';

// Replaced by senders/directory.ts when that module exists.
export const BUSINESSES: Business[] = [];

export function findBusiness(senderKey: string): Business | null {
  return BUSINESSES.find((business) => business.senderKeys.includes(senderKey)) ?? null;
}
