import { memoize } from 'es-toolkit';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { isolateLeftToRight } from './bidi';

const NORTH_AMERICAN_CALLING_CODE = '1';

const groupDigits = memoize((e164Number: string): string => {
  const phoneNumber = parsePhoneNumberFromString(e164Number);
  if (phoneNumber === undefined) {
    return e164Number;
  }
  return phoneNumber.countryCallingCode === NORTH_AMERICAN_CALLING_CODE
    ? `+1 ${phoneNumber.formatNational()}`
    : phoneNumber.formatInternational();
});

/** A `senderKey` that is not an E.164 number (header, short code, e-mail) is returned unchanged. */
export function formatPhoneNumber(senderKey: string): string {
  return senderKey.startsWith('+') ? isolateLeftToRight(groupDigits(senderKey)) : senderKey;
}
