import type { CountryCode } from 'libphonenumber-js/min';

import { parseAddress, type Address } from '../addresses/parse-address';
import { toParticipantsKey, type ThreadKind } from './thread';

export type Participants = { participantsKey: string; kind: ThreadKind };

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
  const addresses = recipients.map((recipient) => parseAddress(recipient, countryCode));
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
