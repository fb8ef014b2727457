import { isPossiblePhoneNumber, type CountryCode } from 'libphonenumber-js/min';
import { z } from 'zod/mini';

import type { Participant } from '../threads/thread';
import { parseAddress, type Address } from './parse-address';

/** Returns null unless a message can be sent to `rawAddress`. */
export function parseRecipient(rawAddress: string, countryCode: CountryCode): Participant | null {
  const address = parseAddress(rawAddress, countryCode);
  return isValidRecipient(address) ? { senderKey: address.senderKey, contact: null } : null;
}

/** A number needs only a possible length, because new ranges open faster than the metadata updates. */
function isValidRecipient({ kind, senderKey }: Address): boolean {
  switch (kind) {
    case 'phoneNumber':
      return isPossiblePhoneNumber(senderKey);
    case 'email':
      return z.regexes.email.test(senderKey);
    case 'shortCode':
      return true;
    case 'header':
      return false;
  }
}
