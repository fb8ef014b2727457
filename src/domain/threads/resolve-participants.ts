import { uniqBy } from 'es-toolkit';
import type { CountryCode } from 'libphonenumber-js/min';

import { parseAddress, type Address } from '../addresses/parse-address';
import { toParticipantsKey, type ThreadKind } from './thread';

export type Participants = { participantsKey: string; kind: ThreadKind };

/** Other SMS apps store this in place of the user's number. */
export const OWN_ADDRESS_TOKEN = 'insert-address-token';

/**
 * Identifies the other people in a message: its `sender`, which is null when it is outgoing, and its
 * `recipients` other than the user.
 */
export function resolveParticipants(
  sender: Address | null,
  recipients: string[],
  countryCode: CountryCode,
  ownSenderKeys: string[],
): Participants {
  // The only recipient of an incoming message is the user.
  if (sender !== null && recipients.length <= 1) {
    return { participantsKey: sender.senderKey, kind: sender.kind };
  }
  const addresses = parseRecipients(recipients, countryCode);
  const members = [...(sender === null ? [] : [sender]), ...addresses].filter(
    ({ senderKey }) => !ownSenderKeys.includes(senderKey),
  );
  const firstMember = members[0] ?? addresses[0] ?? parseAddress('', countryCode);
  const participantsKey = toParticipantsKey(
    [firstMember, ...members].map(({ senderKey }) => senderKey),
  );
  return {
    participantsKey,
    kind: participantsKey === firstMember.senderKey ? firstMember.kind : 'group',
  };
}

/** True for the copy that comes back when the user's group message lists their own number. */
export function isGroupEcho(
  sender: Address | null,
  recipients: string[],
  countryCode: CountryCode,
  ownSenderKeys: string[],
): boolean {
  return (
    sender !== null &&
    recipients.length > 1 &&
    ownSenderKeys.includes(sender.senderKey) &&
    parseRecipients(recipients, countryCode).some(({ senderKey }) => senderKey === sender.senderKey)
  );
}

/** Parses each distinct recipient. */
export function parseRecipients(recipients: string[], countryCode: CountryCode): Address[] {
  const addresses = recipients
    .filter((recipient) => recipient !== OWN_ADDRESS_TOKEN)
    .map((recipient) => parseAddress(recipient, countryCode));
  return uniqBy(addresses, ({ senderKey }) => senderKey);
}
