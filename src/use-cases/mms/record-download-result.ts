import { findMessage } from '../../database/messages/get-messages';
import { tryDecodePdu } from '../../domain/mms/decode-pdu';
import { MESSAGE_TYPES, STATUS_OK } from '../../domain/mms/pdu';
import type { TelephonyEventOf } from '../../services/event-queue';
import type { Services } from '../../services/services';
import { failDownload } from './fail-download';
import { replacePlaceholder } from './replace-placeholder';
import { getUndecodablePduUri } from './undecodable-pdus';

const MESSAGE_GONE_HTTP_STATUSES = [400, 404, 410];
const FIRST_PERMANENT_RETRIEVE_STATUS = 224;

export async function recordDownloadResult(
  services: Services,
  { messageId, pduUri, error, httpStatus }: TelephonyEventOf<'mmsDownloadResult'>,
): Promise<void> {
  const { database, files } = services;
  const placeholder = await findMessage(database, messageId);
  if (!placeholder?.download) {
    return; // The user deleted the placeholder, or an earlier result replaced it.
  }
  if (error !== null || pduUri === null) {
    const isGone = httpStatus !== null && MESSAGE_GONE_HTTP_STATUSES.includes(httpStatus);
    return failDownload(services, messageId, isGone ? 'expired' : (error ?? 'generic'));
  }

  const pdu = tryDecodePdu(await files.readBytes(pduUri));
  if (pdu?.messageType !== MESSAGE_TYPES.retrieveConfirmation) {
    await files.copyFile(pduUri, getUndecodablePduUri(files, messageId));
    return failDownload(services, messageId, 'malformed');
  }
  const retrieveStatus = pdu.retrieveStatus ?? STATUS_OK;
  if (retrieveStatus !== STATUS_OK) {
    const isPermanent = retrieveStatus >= FIRST_PERMANENT_RETRIEVE_STATUS;
    return failDownload(services, messageId, isPermanent ? 'expired' : 'generic');
  }
  await replacePlaceholder(services, { ...placeholder, download: placeholder.download }, pdu);
}
