import { listUnclaimedMessages } from '../../database/backup/claimed-messages';
import type { MessageRecord } from '../../domain/backup/backup-format';
import { getEnvelopeKey, parseSender } from '../../domain/backup/message-identity';
import { toStoredDateMs } from '../../domain/messages/system-message';
import { isGroupEcho } from '../../domain/threads/resolve-participants';
import type { Services } from '../../services/services';

/**
 * Another app's file repeats the messages that its own restores duplicated. This app's backup has one
 * record per message, so all of its records are kept.
 */
export async function removeRepeatedRecords(
  { fileDigests, telephony }: Services,
  records: MessageRecord[],
  contentUri: string,
  ownSenderKeys: string[],
): Promise<MessageRecord[]> {
  if (!records.every(isFromOtherApp)) {
    return records;
  }
  const countryCode = telephony.getCountryCode(null);
  const recordsByKey = new Map<string, MessageRecord>();
  for (const record of records) {
    const digests = await Promise.all(
      record.attachments.map(({ path }) => path && fileDigests.computeSha256(contentUri + path)),
    );
    const key = JSON.stringify([
      getEnvelopeKey(record, countryCode, ownSenderKeys),
      toStoredDateMs(record),
      record.isMms,
      record.body,
      record.pendingDownload?.contentLocation,
      digests,
    ]);
    recordsByKey.set(key, record);
  }
  return [...recordsByKey.values()];
}

export function isFromOtherApp({ annotations }: MessageRecord): boolean {
  return annotations === null;
}

/** Removes the echoes of group messages, and the placeholders that the phone has since downloaded. */
export async function removeSupersededRecords(
  { database, telephony }: Services,
  records: MessageRecord[],
  ownSenderKeys: string[],
): Promise<MessageRecord[]> {
  const countryCode = telephony.getCountryCode(null);
  // A downloaded message keeps the date and the sender of its placeholder, but can change threads.
  const messages = await listUnclaimedMessages(
    database,
    records.flatMap(({ pendingDownload, dateMs }) => (pendingDownload === null ? [] : dateMs)),
  );
  const downloadedMessages = messages.filter(({ isMms, download }) => isMms && download === null);

  return records.filter((record) => {
    const sender = parseSender(record, countryCode);
    const isDownloaded =
      record.pendingDownload !== null &&
      downloadedMessages.some(
        (message) =>
          message.senderKey === sender?.senderKey &&
          toStoredDateMs(message) === toStoredDateMs(record),
      );
    return !isDownloaded && !isGroupEcho(sender, record.recipients, countryCode, ownSenderKeys);
  });
}
