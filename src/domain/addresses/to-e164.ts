import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';

/** An Indian mobile or North American number that is already in E.164, and needs no slow parsing. */
const COMMON_E164_PATTERN = /^\+(?:91[6-9]|1[2-9])\d{9}$/;
/** Long enough to hold a calling code, which some networks and apps store without the plus sign. */
const BARE_INTERNATIONAL_PATTERN = /^(?:00)?([1-9]\d{10,14})$/;
/** India's numbering plan also accepts these digits, but uses them only for 1800 and 1860. */
const BARE_US_NUMBER_PATTERN = /^1(?!8[06]0)\d{10}$/;
/** No area code starts with 0 or 1. US carriers use such numbers for their gateways. */
const US_GATEWAY_PATTERN = /^\+1[01]/;

/** `number` is digits after an optional plus sign. Returns null when it is not a phone number. */
export function toE164(number: string, countryCode: CountryCode): string | null {
  if (COMMON_E164_PATTERN.test(number)) {
    return number;
  }
  const phoneNumber = parsePhoneNumberFromString(number, countryCode);
  const internationalDigits = BARE_INTERNATIONAL_PATTERN.exec(number)?.[1];
  if (
    internationalDigits !== undefined &&
    (!phoneNumber?.isValid() || (countryCode === 'IN' && BARE_US_NUMBER_PATTERN.test(number)))
  ) {
    const internationalNumber = parsePhoneNumberFromString(`+${internationalDigits}`);
    if (internationalNumber?.isValid()) {
      return internationalNumber.number;
    }
  }
  return phoneNumber?.isPossible() && !US_GATEWAY_PATTERN.test(phoneNumber.number)
    ? phoneNumber.number
    : null;
}
