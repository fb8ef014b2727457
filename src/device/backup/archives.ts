import { Mutex } from 'es-toolkit';
import { File } from 'expo-file-system';
import {
  cancel,
  EncryptionMethods,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';

import { throwIfCancelled } from '../../domain/backup/backup-error';
import type { Archives, TransferOptions } from '../../services/backup-services';
import { hasErrorCode } from './has-error-code';

/** The library has one cancellation flag and one progress event for all of its operations. */
const operationMutex = new Mutex();

export const archives: Archives = {
  createArchive: async (directoryUri, archiveUri, password, options) => {
    new File(archiveUri).parentDirectory.create({ idempotent: true, intermediates: true });
    await runOperation(options, () =>
      password === null
        ? zip(directoryUri, archiveUri)
        : zipWithPassword(directoryUri, archiveUri, password, EncryptionMethods.AES_256),
    );
  },
  listEntries: async (archiveUri) => {
    const entries = await listContents(archiveUri);
    return entries
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ path, size, isEncrypted }) => ({ path, sizeBytes: size, isEncrypted }));
  },
  extractArchive: async (archiveUri, directoryUri, password, options) => {
    try {
      await runOperation(options, () =>
        password === null
          ? unzip(archiveUri, directoryUri)
          : unzipWithPassword(archiveUri, directoryUri, password),
      );
      return 'extracted';
    } catch (error) {
      if (hasErrorCode(error, ErrorCodes.WRONG_PASSWORD)) {
        return 'wrongPassword';
      }
      throw error;
    }
  },
};

/**
 * The library's own `signal` option rejects while its thread is still writing. This waits for the
 * thread, so that no decrypted file appears after the caller has deleted the directory.
 */
async function runOperation(
  { signal, onProgress }: TransferOptions,
  operation: () => Promise<unknown>,
): Promise<void> {
  await operationMutex.acquire();
  const subscription = subscribe(({ progress }) => onProgress(progress));
  signal.addEventListener('abort', cancel);
  try {
    throwIfCancelled(signal);
    await operation();
  } catch (error) {
    throwIfCancelled(signal);
    throw error;
  } finally {
    signal.removeEventListener('abort', cancel);
    subscription.remove();
    operationMutex.release();
  }
}
