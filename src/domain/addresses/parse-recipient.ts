import { isPossiblePhoneNumber, type CountryCode } from 'libphonenumber-js/min';
import { z } from 'zod/mini';

import type { Participant } from '../threads/thread';
import { parseAddress, type Address } from './parse-address';

/** Returns null unless a message can be sent to `rawAddress`. */
export function parseRecipient(rawAddress: string, countryCode: CountryCode): Participant | null {
  const address = parseAddress(rawAddress, countryCode);
  return isValidRecipient(address, rawAddress)
    ? { senderKey: address.senderKey, contact: null }
    : null;
}

/** A number needs only a possible length, because new ranges open faster than the metadata updates. */
function isValidRecipient({ kind, senderKey }: Address, rawAddress: string): boolean {
  switch (kind) {
    case 'phoneNumber':
      return isPossiblePhoneNumber(senderKey);
    case 'email':
      return z.regexes.email.test(senderKey);
    case 'shortCode':
      // Carriers add a plus sign to some short codes, but a typed one starts a longer number.
      return !rawAddress.includes('+');
    case 'header':
      return false;
  }
}
