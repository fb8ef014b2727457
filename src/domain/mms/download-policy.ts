import { clamp } from 'es-toolkit';

import type { Download } from '../messages/download';
import type { PendingDownload } from '../messages/system-message';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import type { Pdu } from './pdu';

const DEFAULT_EXPIRY_MS = 7 * DAY_MS;
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
const MIN_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 2 * HOUR_MS;

export function toPendingDownload(notification: Pdu, receivedAtMs: number): PendingDownload {
  const { contentLocation, transactionId, messageSizeBytes, expiry } = notification;
  const expiryBaseMs = expiry?.isRelative === false ? 0 : receivedAtMs;
  const expiresAtMs =
    expiryBaseMs + (expiry === null ? DEFAULT_EXPIRY_MS : expiry.seconds * SECOND_MS);
  return {
    contentLocation: contentLocation ?? '',
    transactionId: transactionId ?? '',
    // The bounds keep a wrong clock or header from hiding Download or overflowing a date.
    expiresAtMs: clamp(expiresAtMs, receivedAtMs + HOUR_MS, receivedAtMs + 365 * DAY_MS),
    sizeBytes: messageSizeBytes ?? 0,
  };
}

/**
 * When a running download times out, or a failed one is tried again. The delay between attempts
 * doubles, because it equals the time from the notification (`dateMs`) to the last attempt.
 */
export function getDownloadDeadlineMs(
  download: Download & { dateMs: number; startedAtMs: number | null },
): number | null {
  const { state, failure, dateMs, expiresAtMs } = download;
  // A kill can roll back the start of a download whose failure is still reported.
  const startedAtMs = download.startedAtMs ?? dateMs;
  if (state === 'downloading') {
    return startedAtMs + DOWNLOAD_TIMEOUT_MS;
  }
  const retryAtMs =
    startedAtMs + clamp(startedAtMs - dateMs, MIN_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
  const isPermanent = failure === 'expired' || failure === 'malformed';
  return state === 'failed' && !isPermanent && retryAtMs < expiresAtMs ? retryAtMs : null;
}
