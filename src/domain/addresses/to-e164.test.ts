import * as fc from 'fast-check';
import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { toE164 } from './to-e164';

test('agrees with libphonenumber on Indian and North American numbers in E.164', async () => {
  const numberArbitrary = fc.stringMatching(/^\+(91[1-9]|1[2-9])\d{9}$/);

  await fc.assert(
    fc.property(numberArbitrary, fc.constantFrom(...getCountries()), (number, countryCode) => {
      expect(toE164(number, countryCode)).toBe(
        parsePhoneNumberFromString(number, countryCode).number,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
