import { union } from 'es-toolkit';

import { changeParticipants } from '../../database/groups/group-threads';
import { listEchoIds } from '../../database/groups/own-number-evidence';
import { deleteMessageRows } from '../../database/messages/delete-message-rows';
import { getSettings, updateSettings } from '../../database/settings';
import { getThreads, listSenderThreadIds } from '../../database/threads/get-threads';
import { resolveParticipants } from '../../domain/threads/resolve-participants';
import { toSenderKeys, type Thread } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { refreshThreadNotifications } from '../notifications/post-notifications';

/** Records `senderKeys` as the user's own, and removes them from every group. */
export function addOwnNumbers(services: Services, senderKeys: string[]): Promise<void> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    const ownSenderKeys = union((await getSettings(database)).ownSenderKeys, senderKeys);
    await updateSettings(database, { ownSenderKeys });
    const threads = await getThreads(database, await listSenderThreadIds(database, senderKeys));
    for (const thread of threads.values()) {
      if (thread.kind === 'group') {
        await removeOwnMembers(transactionServices, thread, ownSenderKeys);
      }
    }
  });
}

async function removeOwnMembers(
  services: Services,
  group: Thread,
  ownSenderKeys: string[],
): Promise<void> {
  const { database, notifier, telephony } = services;
  await deleteMessageRows(database, await listEchoIds(database, group.id, ownSenderKeys));
  const memberKeys = toSenderKeys(group.participantsKey);
  const countryCode = telephony.getCountryCode(group.subId);
  const participants = resolveParticipants(null, memberKeys, countryCode, ownSenderKeys);
  const threadId = await changeParticipants(database, group, participants);
  if (threadId !== group.id) {
    await notifier.removeShortcuts([group.id]);
    await refreshThreadNotifications(services, [group.id, threadId]);
  }
}
