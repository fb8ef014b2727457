import { differenceBy } from 'es-toolkit';

import { listParticipantThreads, mergeThreadFlags } from '../../database/backup/stored-threads';
import { appendToDraft, getDraft } from '../../database/drafts';
import { hasSentText } from '../../database/messages/has-sent-text';
import { insertSchedule, listScheduleCreationTimes } from '../../database/schedules';
import { getOrCreateThreadId } from '../../database/threads/route-messages';
import type { ThreadRecord } from '../../domain/backup/backup-format';
import type { Attachment } from '../../domain/messages/attachment';
import { hasThreadPerCategory, toParticipantsKey } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { createAttachmentUri } from '../attachments/attachment-files';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { openThread } from '../threads/open-thread';
import { locateAttachments } from './locate-attachments';
import type { RestoreContext } from './restore-context';

/** Restores the name, flags, draft and schedules of a thread. Resolves to the number of new schedules. */
export async function restoreThread(
  services: Services,
  record: ThreadRecord,
  { contentUri }: RestoreContext,
): Promise<number> {
  if (!hasUserData(record)) {
    return 0;
  }
  return runInTransaction(services, async (transactionServices) => {
    const threadId = await resolveThreadId(transactionServices, record);
    await mergeThreadFlags(transactionServices.database, threadId, record);
    await restoreDraft(transactionServices, threadId, record, contentUri);
    return restoreSchedules(transactionServices, threadId, record, contentUri);
  });
}

function hasUserData({
  name,
  isPinned,
  isStarred,
  isMuted,
  isArchived,
  draft,
  schedules,
}: ThreadRecord): boolean {
  const hasFlag = isPinned || isStarred || isMuted || isArchived;
  return hasFlag || name !== null || draft !== null || schedules.length > 0;
}

async function resolveThreadId(
  services: Services,
  { participants, tab }: ThreadRecord,
): Promise<number> {
  const participantsKey = toParticipantsKey(participants);
  const [thread] = await listParticipantThreads(services.database, participantsKey);
  if (thread === undefined) {
    return openThread(services, participants);
  }
  const { kind } = thread;
  const sorting = hasThreadPerCategory(kind) ? tab : null;
  return getOrCreateThreadId(services.database, { participantsKey, kind, sorting });
}

/** Adds what the phone's draft lacks, unless the user has sent the draft since the backup. */
async function restoreDraft(
  services: Services,
  threadId: number,
  { draft, lastActivityAtMs }: ThreadRecord,
  contentUri: string,
): Promise<void> {
  const { database, files } = services;
  if (draft === null || (await hasSentText(database, threadId, draft.body, lastActivityAtMs))) {
    return;
  }
  const phoneDraft = await getDraft(database, threadId);
  const body = phoneDraft.body.includes(draft.body) ? '' : draft.body;
  const newAttachments = differenceBy(
    await locateAttachments(files, contentUri, draft.attachments),
    phoneDraft.attachments,
    ({ fileName, sizeBytes }) => `${fileName}:${sizeBytes}`,
  );
  if (body !== '' || newAttachments.length > 0) {
    const attachments = await copyAttachments(services, newAttachments);
    await appendToDraft(database, threadId, {
      body,
      attachments,
      chosenSubId: null,
      updatedAtMs: draft.updatedAtMs,
    });
  }
}

/** `createdAtMs` identifies a schedule, also after the user has edited, sent or cancelled it. */
async function restoreSchedules(
  services: Services,
  threadId: number,
  { schedules }: ThreadRecord,
  contentUri: string,
): Promise<number> {
  const knownTimesMs = await listScheduleCreationTimes(services.database, threadId);
  const newSchedules = schedules.filter(({ createdAtMs }) => !knownTimesMs.includes(createdAtMs));
  for (const { body, sendAtMs, createdAtMs, attachments: records } of newSchedules) {
    const attachments = await copyAttachments(
      services,
      await locateAttachments(services.files, contentUri, records),
    );
    const schedule = { threadId, body, attachments, sendAtMs, subId: null, isPaused: true };
    await insertSchedule(services.database, schedule, createdAtMs);
  }
  return newSchedules.length;
}

/** Copies attachments out of the extracted backup, which is deleted after the restore. */
function copyAttachments(
  { clock, files }: Services,
  attachments: Attachment[],
): Promise<Attachment[]> {
  return Promise.all(
    attachments.map(async (attachment) => {
      const uri = createAttachmentUri({ clock, files }, attachment.contentType);
      await files.copyFile(attachment.uri, uri);
      return { ...attachment, uri };
    }),
  );
}
