import { findMessage } from '../../database/messages/get-messages';
import { updateDownload } from '../../database/mms/downloads';
import type { DownloadFailure } from '../../domain/messages/download';
import type { Services } from '../../services/services';
import { postPendingNotifications } from '../notifications/post-notifications';
import { recordMessageArrival } from '../receiving/receive-message';

/** Keeps the placeholder. Only its first failure notifies, because retries are automatic. */
export async function failDownload(
  services: Services,
  messageId: number,
  failure: DownloadFailure,
): Promise<void> {
  const placeholder = await findMessage(services.database, messageId);
  await updateDownload(services.database, messageId, { state: 'failed', failure });
  if (placeholder?.download?.failure === null) {
    await recordMessageArrival(services, messageId);
    await postPendingNotifications(services);
  }
}
