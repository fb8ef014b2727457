import { appendToDraft, getDraft } from '../../database/drafts';
import type { MessageContent } from '../../domain/messages/message';
import type { Services } from '../../services/services';
import { importAttachment } from '../attachments/import-attachment';
import { openThread } from './open-thread';

/** Adds `content` to the draft for `recipients` and resolves to their thread's id. It never sends. */
export async function startDraft(
  services: Services,
  recipients: string[],
  content: MessageContent,
): Promise<number> {
  const threadId = await openThread(services, recipients);
  const attachments = await Promise.all(
    content.attachments.map((attachment) => importAttachment(services, attachment)),
  );
  // The same link can be opened twice.
  const isRepeated = (await getDraft(services.database, threadId)).body === content.body;
  await appendToDraft(services.database, threadId, {
    body: isRepeated ? '' : content.body,
    attachments,
    chosenSubId: null,
    updatedAtMs: services.clock.getTimeMs(),
  });
  return threadId;
}
