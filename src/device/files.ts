import { uuid } from 'expo';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { contentFilesModule } from '../../modules/sharing/content-files-module';
import type { Files, FileWriter } from '../services/files';

export const files: Files = {
  cacheDirectoryUri: Paths.cache.uri,
  documentDirectoryUri: Paths.document.uri,
  createUniqueName: () => uuid.v4(),
  readBytes: async (uri) => new File(uri).bytes(),
  readChunk,
  writeBytes,
  openWriter,
  copyFile,
  deleteEntry,
  listFiles,
  getSizeBytes,
  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
};

async function readChunk(uri: string, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
  const writer = await openWriter(uri);
  try {
    await writer.writeBytes(bytes);
  } finally {
    await writer.close();
  }
}

async function openWriter(uri: string): Promise<FileWriter> {
  createParentDirectory(uri);
  const handle = new File(uri).open(FileMode.Truncate);
  return {
    writeBytes: (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  createParentDirectory(destinationUri);
  await contentFilesModule.copyContent(sourceUri, destinationUri);
}

async function deleteEntry(uri: string): Promise<void> {
  const entry = [new File(uri), new Directory(uri)].find(({ exists }) => exists);
  entry?.delete();
}

async function listFiles(directoryUri: string): Promise<string[]> {
  const directory = new Directory(directoryUri);
  const entries = directory.exists ? directory.list() : [];
  return entries.filter((entry) => entry instanceof File).map((file) => file.uri);
}

async function getSizeBytes(uri: string): Promise<number | null> {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

function createParentDirectory(uri: string): void {
  if (uri.startsWith('file:')) {
    new File(uri).parentDirectory.create({ idempotent: true, intermediates: true });
  }
}
