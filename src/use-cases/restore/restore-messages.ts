import { zip } from 'es-toolkit';

import { claimMessages } from '../../database/backup/claimed-messages';
import { listMessagesBySystemId, type StoredMessage } from '../../database/backup/stored-messages';
import { updateMessages } from '../../database/messages/update-messages';
import type { Database } from '../../database/schema';
import type { MessageRecord } from '../../domain/backup/backup-format';
import { toSystemMessage } from '../../domain/backup/message-record';
import type { Services } from '../../services/services';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { ingestMessages } from '../ingest/ingest-messages';
import { learnOwnSenderKeys } from '../ingest/learn-own-sender-keys';
import { locateAttachments } from './locate-attachments';
import { matchMessages } from './match-messages';
import {
  isFromOtherApp,
  removeRepeatedRecords,
  removeSupersededRecords,
} from './redundant-records';
import { restoreAnnotations } from './restore-annotations';
import type { RestoreContext } from './restore-context';

type RestoredPair = [MessageRecord, StoredMessage];

/** Restores one batch in one transaction, and resolves to the number of messages that were new. */
export function restoreMessages(
  services: Services,
  batch: MessageRecord[],
  context: RestoreContext,
): Promise<number> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    const { contentUri } = context;
    const ownSenderKeys = await learnOwnSenderKeys(transactionServices, batch);
    const records = await removeRepeatedRecords(
      transactionServices,
      batch,
      contentUri,
      ownSenderKeys,
    );
    const matches = await matchMessages(transactionServices, records, contentUri, ownSenderKeys);
    await claimPairs(database, [...matches]);
    const newRecords = await removeSupersededRecords(
      transactionServices,
      records.filter((record) => !matches.has(record)),
      ownSenderKeys,
    );

    await restoreReadState(transactionServices, [...matches]);
    await restoreAnnotations(transactionServices, [...matches], context);
    const addedPairs = await addMessages(transactionServices, newRecords, contentUri);
    await restoreAnnotations(transactionServices, addedPairs, context);
    await claimPairs(database, addedPairs);
    return newRecords.length;
  });
}

/** Another app's record claims nothing, so its repetition in a later batch matches the same message. */
function claimPairs(database: Database, pairs: RestoredPair[]): Promise<void> {
  return claimMessages(
    database,
    pairs.flatMap(([record, { id }]) => (isFromOtherApp(record) ? [] : id)),
  );
}

async function addMessages(
  services: Services,
  records: MessageRecord[],
  contentUri: string,
): Promise<RestoredPair[]> {
  const { database, files, messageStore } = services;
  if (records.length === 0) {
    return [];
  }
  const newMessages = await Promise.all(
    records.map(async (record) =>
      toSystemMessage(record, await locateAttachments(files, contentUri, record.attachments)),
    ),
  );
  const rows = zip(records, await messageStore.insertMessages(newMessages));
  // The store truncates the date of an MMS to seconds; the exact date keeps the order of the thread.
  await ingestMessages(
    services,
    rows.map(([{ dateMs }, row]) => ({ ...row, dateMs })),
  );

  const messages = await listMessagesBySystemId(
    database,
    rows.map(([, row]) => row.systemId),
  );
  const messagesBySystemId = new Map(messages.map((message) => [message.systemId, message]));
  return rows.flatMap(([record, { systemId }]): RestoredPair[] => {
    const message = messagesBySystemId.get(systemId);
    return message === undefined ? [] : [[record, message]];
  });
}

/** A message that was read on either side is read. */
async function restoreReadState(
  { database, messageStore }: Services,
  pairs: RestoredPair[],
): Promise<void> {
  const messages = pairs.flatMap(([record, message]) =>
    record.isRead && !message.isRead ? message : [],
  );
  if (messages.length > 0) {
    await messageStore.setRead(
      messages.flatMap(({ systemId }) => systemId ?? []),
      true,
    );
    await updateMessages(
      database,
      messages.map(({ id }) => id),
      { isRead: 1 },
    );
  }
}
