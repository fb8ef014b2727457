import { without } from 'es-toolkit';

import { insertRejectedOwnNumber } from '../../database/groups/own-number-evidence';
import { findMessage, findMessageId } from '../../database/messages/get-messages';
import { updateMessages } from '../../database/messages/update-messages';
import { getSettings, updateSettings } from '../../database/settings';
import { refreshThreads } from '../../database/threads/refresh-threads';
import { getOrCreateThreadId } from '../../database/threads/route-messages';
import { parseAddress } from '../../domain/addresses/parse-address';
import type { SystemMessage } from '../../domain/messages/system-message';
import { resolveParticipants } from '../../domain/threads/resolve-participants';
import { toSenderKeys } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { ingestMessages } from '../ingest/ingest-messages';
import { MMS_RANGE_SIZE, SMS_RANGE_SIZE } from '../sync/sync-messages';

/** Undoes `addOwnNumbers`. The system store still has the full recipients of each group message. */
export function removeOwnNumber(services: Services, senderKey: string): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { database, messageStore } = transactionServices;
    const ownSenderKeys = without((await getSettings(database)).ownSenderKeys, senderKey);
    await updateSettings(database, { ownSenderKeys });
    await insertRejectedOwnNumber(database, senderKey);

    const ranges = await messageStore.listRanges(SMS_RANGE_SIZE, MMS_RANGE_SIZE);
    for (const { rangeKey } of ranges.filter((range) => range.rangeKey.startsWith('mms:'))) {
      for (const source of await messageStore.listMessages(rangeKey)) {
        await restoreMember(transactionServices, source, senderKey, ownSenderKeys);
      }
    }
  });
}

/** Moves `source` to the group that includes `memberKey`, if it was addressed to that group. */
async function restoreMember(
  services: Services,
  source: SystemMessage,
  memberKey: string,
  ownSenderKeys: string[],
): Promise<void> {
  const { database, telephony } = services;
  const countryCode = telephony.getCountryCode(source.subId);
  const sender = source.box === 'inbox' ? parseAddress(source.sender ?? '', countryCode) : null;
  const participants = resolveParticipants(sender, source.recipients, countryCode, ownSenderKeys);
  if (
    participants.kind !== 'group' ||
    !toSenderKeys(participants.participantsKey).includes(memberKey)
  ) {
    return;
  }
  const messageId = await findMessageId(database, source.systemId);
  const message = messageId === null ? null : await findMessage(database, messageId);
  if (message === null) {
    await ingestMessages(services, [source]); // It was skipped as an echo.
    return;
  }
  const threadId = await getOrCreateThreadId(database, { ...participants, sorting: null });
  await updateMessages(database, [message.id], { threadId });
  await refreshThreads(database, [message.threadId, threadId]);
}
