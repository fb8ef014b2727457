import type { Business } from './business';
import globalBusinesses from './directory/global.json';
import indiaBanks from './directory/india/banks.json';
import indiaCouriers from './directory/india/couriers.json';
import indiaFinance from './directory/india/finance.json';
import indiaGovernment from './directory/india/government.json';
import indiaServices from './directory/india/services.json';
import indiaShops from './directory/india/shops.json';
import indiaTravel from './directory/india/travel.json';
import indiaUtilities from './directory/india/utilities.json';
import usBanks from './directory/us/banks.json';
import usCouriers from './directory/us/couriers.json';
import usFinance from './directory/us/finance.json';
import usGovernment from './directory/us/government.json';
import usServices from './directory/us/services.json';
import usShops from './directory/us/shops.json';
import usTravel from './directory/us/travel.json';
import usUtilities from './directory/us/utilities.json';

// A JSON import widens `kind` to string, so directory.test.ts validates it.
export const BUSINESSES = [
  ...globalBusinesses,
  ...indiaBanks,
  ...indiaCouriers,
  ...indiaFinance,
  ...indiaGovernment,
  ...indiaServices,
  ...indiaShops,
  ...indiaTravel,
  ...indiaUtilities,
  ...usBanks,
  ...usCouriers,
  ...usFinance,
  ...usGovernment,
  ...usServices,
  ...usShops,
  ...usTravel,
  ...usUtilities,
] as Business[];

const BUSINESSES_BY_SENDER_KEY = new Map(
  BUSINESSES.flatMap((business) => business.senderKeys.map((senderKey) => [senderKey, business])),
);

export function findBusiness(senderKey: string): Business | null {
  return BUSINESSES_BY_SENDER_KEY.get(senderKey) ?? null;
}
