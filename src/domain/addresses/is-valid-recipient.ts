import { isPossiblePhoneNumber } from 'libphonenumber-js/min';
import { z } from 'zod/mini';

import type { Address } from './parse-address';

/** A number needs only a possible length, because new ranges open faster than the metadata updates. */
export function isValidRecipient({ kind, senderKey }: Address): boolean {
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
