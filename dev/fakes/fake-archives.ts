// This build needs no WebAssembly, which `node --jitless` lacks, and no `import.meta`.
import {
  ERR_INVALID_PASSWORD,
  Reader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js/index-native.cjs';

import { toUriPath } from '../../src/domain/backup/archive-entries';
import { throwIfCancelled } from '../../src/domain/backup/backup-error';
import type { Archives } from '../../src/services/backup-services';
import type { Files } from '../../src/services/files';

/** Lists the URIs of the files at any depth below `directoryUri`. */
type ListDescendants = (directoryUri: string) => string[];

/** Reads and writes real zip files in `files`, one chunk at a time. */
export function createFakeArchives(files: Files, listDescendants: ListDescendants): Archives {
  async function listFileEntries(archiveUri: string): Promise<FileEntry[]> {
    const reader = new ZipReader(await createReader(files, archiveUri), {
      useWebWorkers: false,
      // As on a phone, an unsafe path is listed, and the caller has to refuse it.
      filenameValidation: 'tolerant',
    });
    return (await reader.getEntries()).filter((entry) => !entry.directory);
  }

  return {
    createArchive: async (directoryUri, archiveUri, password, { signal, onProgress }) => {
      if (password === '') {
        throw new Error('password is empty'); // zip.js would write an unencrypted archive.
      }
      const writer = new ZipWriter(await createWritable(files, archiveUri), {
        password: password ?? undefined,
        useWebWorkers: false,
      });
      const uris = listDescendants(directoryUri);
      for (const [index, uri] of uris.entries()) {
        throwIfCancelled(signal);
        await writer.add(uri.slice(directoryUri.length), await createReader(files, uri));
        onProgress((index + 1) / uris.length);
      }
      await writer.close();
    },
    listEntries: async (archiveUri) =>
      (await listFileEntries(archiveUri)).map(({ filename, uncompressedSize, encrypted }) => ({
        path: filename,
        sizeBytes: uncompressedSize,
        isEncrypted: encrypted,
      })),
    extractArchive: async (archiveUri, directoryUri, password, { signal, onProgress }) => {
      const entries = await listFileEntries(archiveUri);
      try {
        for (const [index, entry] of entries.entries()) {
          throwIfCancelled(signal);
          const uri = directoryUri + toUriPath(entry.filename);
          await entry.getData(await createWritable(files, uri), {
            checkSignature: true,
            password: password ?? undefined,
          });
          onProgress((index + 1) / entries.length);
        }
        return 'extracted';
      } catch (error) {
        if (error instanceof Error && error.message === ERR_INVALID_PASSWORD) {
          return 'wrongPassword';
        }
        throw error;
      }
    },
  };
}

async function createReader(files: Files, uri: string): Promise<Reader<string>> {
  const reader = new Reader(uri);
  reader.size = (await files.getSizeBytes(uri)) ?? 0;
  reader.readUint8Array = (offset, byteCount) => files.readChunk(uri, offset, byteCount);
  return reader;
}

async function createWritable(files: Files, uri: string): Promise<WritableStream<Uint8Array>> {
  const { writeBytes, close } = await files.openWriter(uri);
  return new WritableStream({ write: writeBytes, close });
}
