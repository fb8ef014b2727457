import { fetch } from 'expo/fetch';
import { File } from 'expo-file-system';

import type { HttpClient } from './webdav-store';

/** File bodies stream natively and never enter JavaScript. */
export const httpClient: HttpClient = {
  sendRequest: async (method, url, { headers, signal }, body) => {
    // A session cookie would outlive a change of account.
    const response = await fetch(url, { method, headers, body, signal, credentials: 'omit' });
    return { status: response.status, body: await response.text() };
  },
  uploadFile: async (url, sourceUri, { headers, signal, onProgress }) => {
    const { status } = await new File(sourceUri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return status;
  },
  downloadFile: async (url, destinationUri, { headers, signal, onProgress }) => {
    const destination = new File(destinationUri);
    destination.parentDirectory.create({ idempotent: true, intermediates: true });
    await File.downloadFileAsync(url, destination, {
      headers,
      signal,
      idempotent: true,
      // totalBytes is -1 for a response without Content-Length.
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
  },
};
