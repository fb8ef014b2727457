import { memoize } from 'es-toolkit';

import { listUnclaimedMessages } from '../../database/backup/claimed-messages';
import type { StoredMessage } from '../../database/backup/stored-messages';
import type { MessageRecord } from '../../domain/backup/backup-format';
import {
  findAttachmentMatch,
  getEnvelopeKey,
  toPortableAddresses,
} from '../../domain/backup/message-identity';
import { toRecordStatus } from '../../domain/backup/message-record';
import { toStoredDateMs } from '../../domain/messages/system-message';
import type { Services } from '../../services/services';

/**
 * Maps each record that the phone already has to its message. A message matches one record only, so
 * a file with two identical messages adds the second to a phone that has one.
 */
export async function matchMessages(
  services: Services,
  records: MessageRecord[],
  contentUri: string,
  ownSenderKeys: string[],
): Promise<Map<MessageRecord, StoredMessage>> {
  const { database, fileDigests } = services;
  const messages = await listUnclaimedMessages(
    database,
    records.map(({ dateMs }) => dateMs),
  );
  const messagesByDate = Map.groupBy(messages, toStoredDateMs);
  const getDigest = memoize((uri: string) => fileDigests.computeSha256(uri).catch(() => null));

  async function selectByAttachments(
    record: MessageRecord,
    candidates: StoredMessage[],
  ): Promise<StoredMessage | undefined> {
    const recordDigests = await Promise.all(
      record.attachments.map(({ path }) => (path === null ? null : getDigest(contentUri + path))),
    );
    const digestedCandidates = await Promise.all(
      candidates.map(async (message) => ({
        message,
        digests: await Promise.all(message.attachments.map(({ uri }) => getDigest(uri))),
      })),
    );
    return findAttachmentMatch(recordDigests, digestedCandidates)?.message;
  }

  const matches = new Map<MessageRecord, StoredMessage>();
  for (const record of records) {
    const unmatchedMessages = messagesByDate.get(toStoredDateMs(record)) ?? [];
    const candidates = unmatchedMessages.filter(
      (message) =>
        hasSameContent(record, message) &&
        hasSameEnvelope(services, record, message, ownSenderKeys),
    );
    const match = candidates.length > 0 ? await selectByAttachments(record, candidates) : undefined;
    if (match !== undefined) {
      matches.set(record, match);
      unmatchedMessages.splice(unmatchedMessages.indexOf(match), 1);
    }
  }
  return matches;
}

function hasSameContent(record: MessageRecord, message: StoredMessage): boolean {
  return (
    record.body === message.body &&
    record.isMms === message.isMms &&
    record.pendingDownload?.contentLocation === message.download?.contentLocation
  );
}

/** A number without a calling code is read in the country of the message's SIM. */
function hasSameEnvelope(
  { telephony }: Services,
  record: MessageRecord,
  message: StoredMessage,
  ownSenderKeys: string[],
): boolean {
  const countryCode = telephony.getCountryCode(message.subId);
  const envelope = { ...toPortableAddresses(message), status: toRecordStatus(message.status) };
  return (
    getEnvelopeKey(record, countryCode, ownSenderKeys) ===
    getEnvelopeKey(envelope, countryCode, ownSenderKeys)
  );
}
