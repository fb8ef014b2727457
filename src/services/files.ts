export type FileWriter = {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
};

/** The app's private files. Writing creates missing directories and replaces an existing file. */
export type Files = {
  /** Ends in `/`. Android may empty it at any time. */
  cacheDirectoryUri: string;
  /** Ends in `/`. */
  documentDirectoryUri: string;
  /** A file name that no other call returns. */
  createUniqueName(): string;
  /** `uri` may be a `content:` URI. */
  readBytes(uri: string): Promise<Uint8Array>;
  /** Resolves to fewer than `byteCount` bytes only at the end of the file. */
  readChunk(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openWriter(uri: string): Promise<FileWriter>;
  /** Streams natively. Either URI may be a `content:` URI. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file, or a directory with its content. Does nothing when `uri` does not exist. */
  deleteEntry(uri: string): Promise<void>;
  /** The URIs of the files directly in `directoryUri`; empty when it does not exist. */
  listFiles(directoryUri: string): Promise<string[]>;
  /** Null when the file does not exist. */
  getSizeBytes(uri: string): Promise<number | null>;
  getFreeSpaceBytes(): Promise<number>;
};
