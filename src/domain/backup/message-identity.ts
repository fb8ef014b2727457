import { isEqual, isSubset } from 'es-toolkit';
import type { CountryCode } from 'libphonenumber-js/min';

import { parseAddress, type Address } from '../addresses/parse-address';
import { OWN_ADDRESS_TOKEN, resolveParticipants } from '../threads/resolve-participants';
import { toSenderKeys } from '../threads/thread';
import type { MessageRecord } from './backup-format';

export type Envelope = Pick<MessageRecord, 'sender' | 'recipients' | 'status'>;

type StoredEnvelope = {
  participantsKey: string;
  senderKey: string | null;
  senderAddress: string | null;
  isMms: boolean;
};

/** Returns addresses that resolve to the same thread on any phone, whatever its number or country. */
export function toPortableAddresses({
  participantsKey,
  senderKey,
  senderAddress,
  isMms,
}: StoredEnvelope): Pick<MessageRecord, 'sender' | 'recipients'> {
  const memberKeys = toSenderKeys(participantsKey);
  if (senderKey === null) {
    return { sender: null, recipients: memberKeys };
  }
  return {
    // A header keeps its operator prefix and suffix, which are evidence for its category.
    sender: senderKey.startsWith('+') ? senderKey : senderAddress,
    recipients: isMms ? [...memberKeys.filter((key) => key !== senderKey), OWN_ADDRESS_TOKEN] : [],
  };
}

/** Null for an outgoing message. */
export function parseSender(
  { sender, status }: Envelope,
  countryCode: CountryCode,
): Address | null {
  return status === 'received' ? parseAddress(sender ?? '', countryCode) : null;
}

/** Equal for two messages with the same direction, author and participants. */
export function getEnvelopeKey(
  envelope: Envelope,
  countryCode: CountryCode,
  ownSenderKeys: string[],
): string {
  const sender = parseSender(envelope, countryCode);
  const { participantsKey } = resolveParticipants(
    sender,
    envelope.recipients,
    countryCode,
    ownSenderKeys,
  );
  return JSON.stringify([sender?.senderKey, participantsKey]);
}

/**
 * Finds the candidate that has the attachments of a record. A null digest stands for content that
 * cannot be read; a record with one also matches a candidate that has more than the record.
 */
export function findAttachmentMatch<Candidate extends { digests: (string | null)[] }>(
  recordDigests: (string | null)[],
  candidates: Candidate[],
): Candidate | undefined {
  const expectedDigests = listKnownDigests(recordDigests);
  const exactMatch = candidates.find(({ digests }) =>
    isEqual(listKnownDigests(digests), expectedDigests),
  );
  if (exactMatch !== undefined || !recordDigests.includes(null)) {
    return exactMatch;
  }
  return candidates.find(({ digests }) => digests.length > 0 && isSubset(digests, expectedDigests));
}

function listKnownDigests(digests: (string | null)[]): string[] {
  return digests.filter((digest) => digest !== null).sort();
}
