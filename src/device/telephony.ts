import { isSupportedCountry, type CountryCode } from 'libphonenumber-js/min';

import { telephonyModule } from '../../modules/telephony/telephony-module';
import type { Telephony } from '../services/telephony';

const FALLBACK_COUNTRY_CODE: CountryCode = 'US';

export const telephony: Telephony = {
  listSubscriptions: () => telephonyModule.listSubscriptions(),
  getDefaultSubId: () => telephonyModule.getDefaultSubId(),
  getCountryCode: (subId) => {
    const countryCode = telephonyModule.getCountryCode(subId);
    return isSupportedCountry(countryCode) ? countryCode : FALLBACK_COUNTRY_CODE;
  },
  hasService: (subId) => telephonyModule.hasService(subId),
  sendSms: (addresses, body, subId, messageId) =>
    telephonyModule.sendSms(addresses, body, subId, messageId),
};
