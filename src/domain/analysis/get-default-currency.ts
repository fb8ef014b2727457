import type { CountryCode } from 'libphonenumber-js/min';

import type { Address } from '../addresses/parse-address';
import type { Currency } from '../spending/parsed-transaction';

/** Returns the currency of an amount that the message writes without one. */
export function getDefaultCurrency(sender: Address, countryCode: CountryCode): Currency {
  if (sender.kind === 'header' || sender.senderKey.startsWith('+91')) {
    return 'INR';
  }
  if (sender.kind === 'shortCode' || sender.senderKey.startsWith('+1')) {
    return 'USD';
  }
  return countryCode === 'IN' ? 'INR' : 'USD';
}
