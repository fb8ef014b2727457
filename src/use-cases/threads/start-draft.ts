import { appendToDraft } from '../../database/drafts';
import type { MessageContent } from '../../domain/messages/message';
import type { Services } from '../../services/services';
import { openThread } from './open-thread';

/** Adds `content` to the draft for `recipients` and resolves to their thread's id. It never sends. */
export async function startDraft(
  services: Services,
  recipients: string[],
  content: MessageContent,
): Promise<number> {
  const threadId = await openThread(services, recipients);
  await appendToDraft(services.database, threadId, content, services.clock.getTimeMs());
  return threadId;
}
