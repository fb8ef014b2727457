import { chunk, uniq } from 'es-toolkit';

import { deleteEmptyThreads, deleteMessageRows } from '../../database/messages/delete-message-rows';
import { findMessage } from '../../database/messages/get-messages';
import {
  listReferences,
  listThreadReferences,
  toSystemIds,
  type MessageReference,
} from '../../database/messages/message-references';
import { recordProcessedEvent } from '../../database/processed-events';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { ingestMessages } from '../ingest/ingest-messages';
import { listQueuedDownloadResults } from '../mms/queued-downloads';
import { recordDownloadResult } from '../mms/record-download-result';
import { getFailureAlertKey } from '../notifications/notify-send-failures';
import { refreshThreadNotifications } from '../notifications/post-notifications';
import { syncMessages } from '../sync/sync-messages';
import { syncStatusAtom } from '../sync/sync-status';

const BATCH_SIZE = 200;

/** Without the role the system store keeps its rows, and catch-up would import them again. */
export type DeleteResult = 'deleted' | 'notDefaultApp';

export async function deleteMessages(
  services: Services,
  messageIds: number[],
): Promise<DeleteResult> {
  if (!(await services.smsRole.isHeld())) {
    return 'notDefaultApp';
  }
  for (const batchIds of chunk(messageIds, BATCH_SIZE)) {
    await runInTransaction(services, async (transactionServices) => {
      const references = await listLinkedReferences(transactionServices, batchIds);
      await preventRedelivery(transactionServices, references);
      await deleteMessageRows(transactionServices.database, batchIds);
      await services.messageStore.deleteMessages(toSystemIds(references));
      await clearNotifications(transactionServices, references);
    });
  }
  return 'deleted';
}

/** Deletes the threads with their drafts and schedules. A message that arrives meanwhile stays. */
export async function deleteThreads(
  services: Services,
  threadIds: number[],
): Promise<DeleteResult> {
  if (services.store.get(syncStatusAtom).state === 'importing') {
    await syncMessages(services); // The rest of the import would bring the threads back.
  }
  const references = await listThreadReferences(services.database, threadIds);
  const result = await deleteMessages(
    services,
    references.map(({ id }) => id),
  );
  if (result === 'deleted') {
    await deleteEmptyThreads(services.database, threadIds);
    await services.notifier.removeShortcuts(threadIds);
  }
  return result;
}

/** First links any row that an interrupted send left in the system store, so that it is deleted too. */
async function listLinkedReferences(
  services: Services,
  messageIds: number[],
): Promise<MessageReference[]> {
  for (const { dateMs, systemId } of await listReferences(services.database, messageIds)) {
    if (systemId === null) {
      await ingestMessages(services, await services.messageStore.listMessagesAt(dateMs));
    }
  }
  return listReferences(services.database, messageIds);
}

async function clearNotifications(
  services: Services,
  deletedMessages: MessageReference[],
): Promise<void> {
  await refreshThreadNotifications(services, uniq(deletedMessages.map(({ threadId }) => threadId)));
  for (const { id } of deletedMessages.filter(({ status }) => status === 'failed')) {
    await services.notifier.cancelAlert(getFailureAlertKey(id));
  }
}

/** Catch-up can import a message whose event is still queued, and that event would store it again. */
async function preventRedelivery(services: Services, messages: MessageReference[]): Promise<void> {
  const { database, eventQueue } = services;
  const systemIds = toSystemIds(messages);
  for (const event of await eventQueue.listEvents()) {
    if (event.type === 'smsReceived' && systemIds.includes(event.systemId ?? '')) {
      await recordProcessedEvent(database, event.eventId);
    }
  }
  for (const result of await listQueuedDownloadResults(services)) {
    const placeholder = await findMessage(database, result.messageId);
    if (
      messages.some(({ id, dateMs }) => id !== result.messageId && dateMs === placeholder?.dateMs)
    ) {
      // Processed instead of skipped, because it may be another MMS of the same second.
      await recordDownloadResult(services, result);
    }
  }
}
