import type { CountryCode } from 'libphonenumber-js/min';

import type { MessageSource } from '../../database/messages/insert-messages';
import type { Address } from '../../domain/addresses/parse-address';
import type { Participants } from '../../domain/threads/resolve-participants';

/** A message with its raw addresses resolved. */
export type AddressedMessage = {
  source: MessageSource;
  countryCode: CountryCode;
  /** Null for an outgoing message. */
  sender: Address | null;
  participants: Participants;
};
