import type { CountryCode } from 'libphonenumber-js/min';

import type { Subscription } from '../domain/sims/subscription';

/** A null `subId` selects Android's default SIM for SMS. */
export type Telephony = {
  /** Empty without the phone permission. */
  listSubscriptions(): Promise<Subscription[]>;
  getDefaultSubId(): Promise<number | null>;
  /** The SIM's country, or else the network's or the locale's. Needs no permission. */
  getCountryCode(subId: number | null): CountryCode;
  /** False only when the SIM is known to be out of service. */
  hasService(subId: number | null): Promise<boolean>;
  /**
   * Hands `body` to the radio and does not write to the system store. Results arrive as events that
   * carry `messageId`, with `partIndex` counted across all `addresses`.
   */
  sendSms(
    addresses: string[],
    body: string,
    subId: number | null,
    messageId: number,
  ): Promise<void>;
};
