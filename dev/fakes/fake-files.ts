import { sumBy } from 'es-toolkit';

import { concatenateBytes } from '../../src/domain/bytes/concatenate-bytes';
import type { Files } from '../../src/services/files';

const DEFAULT_CAPACITY_BYTES = 8 * 1024 ** 3;

/** On a phone, these end the path of a `file:` URI or make java.net.URI reject it. */
const UNENCODED_CHARACTER_PATTERN = /[#?[\]|]|%(?![0-9a-f]{2})/i;

export type FakeFiles = Files & {
  /** Every file and `content:` URI. */
  bytesByUri: Map<string, Uint8Array>;
  /** Lists the URIs of the files at any depth below `directoryUri`. */
  listDescendants(directoryUri: string): string[];
  setFreeSpaceBytes(byteCount: number): void;
};

export function createFakeFiles(): FakeFiles {
  const bytesByUri = new Map<string, Uint8Array>();
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let nameCount = 0;
  const getUsedBytes = (): number => sumBy([...bytesByUri.values()], (bytes) => bytes.length);

  function readBytes(uri: string): Uint8Array {
    const bytes = bytesByUri.get(validateUri(uri));
    if (bytes === undefined) {
      throw new Error(`File does not exist: uri=${uri}`);
    }
    return bytes;
  }

  function writeBytes(uri: string, bytes: Uint8Array): void {
    if (getUsedBytes() + bytes.length > capacityBytes) {
      throw new Error(`ENOSPC (No space left on device): uri=${uri}`);
    }
    bytesByUri.set(validateUri(uri), bytes);
  }

  function listDescendants(directoryUri: string): string[] {
    return [...bytesByUri.keys()].filter((uri) => uri.startsWith(addTrailingSlash(directoryUri)));
  }

  return {
    bytesByUri,
    listDescendants,
    cacheDirectoryUri: 'file:///cache/',
    documentDirectoryUri: 'file:///documents/',
    createUniqueName: () => `file-${++nameCount}`,
    readBytes: async (uri) => readBytes(uri),
    readChunk: async (uri, offset, byteCount) => readBytes(uri).slice(offset, offset + byteCount),
    writeBytes: async (uri, bytes) => writeBytes(uri, bytes),
    openWriter: async (uri) => {
      writeBytes(uri, new Uint8Array());
      const chunks: Uint8Array[] = [];
      return {
        writeBytes: async (bytes) => void chunks.push(bytes.slice()),
        close: async () => writeBytes(uri, concatenateBytes(chunks)),
      };
    },
    copyFile: async (sourceUri, destinationUri) => writeBytes(destinationUri, readBytes(sourceUri)),
    deleteEntry: async (uri) => {
      [uri, ...listDescendants(uri)].forEach((entryUri) => bytesByUri.delete(entryUri));
    },
    listFiles: async (directoryUri) =>
      listDescendants(directoryUri).filter(
        (uri) => !uri.includes('/', addTrailingSlash(directoryUri).length),
      ),
    getSizeBytes: async (uri) => bytesByUri.get(uri)?.length ?? null,
    getFreeSpaceBytes: async () => capacityBytes - getUsedBytes(),
    setFreeSpaceBytes: (byteCount) => {
      capacityBytes = getUsedBytes() + byteCount;
    },
  };
}

function validateUri(uri: string): string {
  if (uri.startsWith('file:') && UNENCODED_CHARACTER_PATTERN.test(uri)) {
    throw new Error(`uri is not percent-encoded: uri=${uri}`);
  }
  return uri;
}

function addTrailingSlash(uri: string): string {
  return uri.endsWith('/') ? uri : `${uri}/`;
}
