import {
  BackupError,
  rethrowAs,
  throwIfCancelled,
  type StoreFailure,
} from '../../domain/backup/backup-error';
import { SECOND_MS } from '../../domain/time/durations';
import type { BackupStore, TransferOptions, WebDavAccount } from '../../services/backup-services';
import { parseMultistatus } from './parse-multistatus';

type RequestOptions = TransferOptions & { headers: Record<string, string> };

export type HttpClient = {
  sendRequest(
    method: string,
    url: string,
    options: RequestOptions,
    body?: string,
  ): Promise<{ status: number; body: string }>;
  /** Sends a PUT request and resolves to its status. */
  uploadFile(url: string, sourceUri: string, options: RequestOptions): Promise<number>;
  /** Rejects for any status outside 2xx, without identifying it. */
  downloadFile(url: string, destinationUri: string, options: RequestOptions): Promise<void>;
};

const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

const PROPFIND_BODY =
  '<?xml version="1.0" encoding="utf-8"?>' +
  '<propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/></prop></propfind>';

const FAILURES_BY_STATUS: Record<number, StoreFailure> = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'locationMissing',
  405: 'locationMissing',
  409: 'locationMissing',
  413: 'storeFull',
  507: 'storeFull',
};

/** The id of a file is its name. */
export function createWebDavStore(httpClient: HttpClient, account: WebDavAccount): BackupStore {
  const headers = { Authorization: getBasicAuthorization(account) };
  const getFileUrl = (fileName: string): string => account.url + encodeURIComponent(fileName);

  async function sendFileRequest(
    method: string,
    id: string,
    options: TransferOptions,
  ): Promise<void> {
    const { status } = await httpClient.sendRequest(method, getFileUrl(id), {
      ...options,
      headers,
    });
    checkStatus(status);
  }

  return {
    upload: (sourceUri, fileName, callerOptions) =>
      runWithIdleTimeout(async (options) => {
        checkStatus(
          await httpClient.uploadFile(getFileUrl(fileName), sourceUri, { ...options, headers }),
        );
      }, callerOptions),
    list: () =>
      runWithIdleTimeout(async (options) => {
        const { status, body } = await httpClient.sendRequest(
          'PROPFIND',
          account.url,
          { ...options, headers: { ...headers, Depth: '1', 'Content-Type': 'application/xml' } },
          PROPFIND_BODY,
        );
        checkStatus(status);
        return parseMultistatus(body);
      }),
    download: (id, destinationUri, callerOptions) =>
      runWithIdleTimeout(async (options) => {
        await sendFileRequest('HEAD', id, options);
        await httpClient.downloadFile(getFileUrl(id), destinationUri, { ...options, headers });
      }, callerOptions),
    delete: (id) => runWithIdleTimeout((options) => sendFileRequest('DELETE', id, options)),
  };
}

function getBasicAuthorization({ username, password }: WebDavAccount): string {
  const bytes = new TextEncoder().encode(`${username}:${password}`);
  return `Basic ${btoa(String.fromCharCode(...bytes))}`;
}

function checkStatus(status: number): void {
  if (status < 200 || status >= 300) {
    throw new BackupError(FAILURES_BY_STATUS[status] ?? 'serverError');
  }
}

/** Aborts `request` when it reports no progress for `IDLE_TIMEOUT_MS`, or the caller cancels. */
async function runWithIdleTimeout<Result>(
  request: (options: TransferOptions) => Promise<Result>,
  callerOptions?: TransferOptions,
): Promise<Result> {
  const timeoutController = new AbortController();
  const signal = callerOptions
    ? AbortSignal.any([timeoutController.signal, callerOptions.signal])
    : timeoutController.signal;
  const abortRequest = (): void => timeoutController.abort();
  let timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);

  function recordProgress(fraction: number): void {
    clearTimeout(timer);
    timer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    callerOptions?.onProgress(fraction);
  }

  try {
    return await request({ signal, onProgress: recordProgress }).catch(rethrowAs('noNetwork'));
  } catch (error) {
    if (timeoutController.signal.aborted) {
      throw new BackupError('timeout');
    }
    throwIfCancelled(signal);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
