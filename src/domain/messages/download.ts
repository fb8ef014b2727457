import type { TransportError } from './message-status';
import type { PendingDownload } from './system-message';

/** A 'deferred' download waits for the user; a 'queued' one starts by itself. */
export type DownloadState = 'deferred' | 'queued' | 'downloading' | 'failed';

export type DownloadFailure = TransportError | 'expired' | 'malformed';

export type Download = PendingDownload & { state: DownloadState; failure: DownloadFailure | null };
