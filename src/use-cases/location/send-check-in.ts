import { compact } from 'es-toolkit';

import type { Services } from '../../services/services';
import { tryFlushOutbox } from '../sending/flush-outbox';
import { queueMessage } from '../sending/queue-message';
import { openThread } from '../threads/open-thread';
import { findLocationUrl } from './find-location-url';

type CheckIn = { senderKey: string; text: string; shouldAddLocation: boolean };

/** Sends even when no location is available. The thread's draft stays. */
export async function sendCheckIn(
  services: Services,
  { senderKey, text, shouldAddLocation }: CheckIn,
): Promise<{ threadId: number; hasLocation: boolean }> {
  const locationUrl = shouldAddLocation ? await findLocationUrl(services) : null;
  const body = compact([text.trim(), locationUrl]).join('\n');
  const threadId = await openThread(services, [senderKey]);
  await queueMessage(services, { threadId, body, attachments: [], chosenSubId: null });
  await tryFlushOutbox(services);
  return { threadId, hasLocation: locationUrl !== null };
}
