export type TransferOptions = {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
};

type ArchiveEntry = { path: string; sizeBytes: number; isEncrypted: boolean };

/** Standard zip files. Every URI is a `file:` URI, and a null `password` means no encryption. */
export type Archives = {
  /** Encrypts with AES-256. The parent directory of `archiveUri` is created if necessary. */
  createArchive(
    directoryUri: string,
    archiveUri: string,
    password: string | null,
    options: TransferOptions,
  ): Promise<void>;
  /** Lists the files, with their uncompressed sizes. It needs no password. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  /** Rejects when an entry fails its checksum. */
  extractArchive(
    archiveUri: string,
    directoryUri: string,
    password: string | null,
    options: TransferOptions,
  ): Promise<'extracted' | 'wrongPassword'>;
};

export type StoredFile = { id: string; fileName: string; sizeBytes: number };

/** A directory outside the app. Each method rejects with a `BackupError` that names the cause. */
export type BackupStore = {
  upload(sourceUri: string, fileName: string, options: TransferOptions): Promise<void>;
  /** Lists every file of the directory, in no particular order. */
  list(): Promise<StoredFile[]>;
  download(id: string, destinationUri: string, options: TransferOptions): Promise<void>;
  delete(id: string): Promise<void>;
};

/** `url` names a collection and ends in `/`. */
export type WebDavAccount = { url: string; username: string; password: string };

export type BackupStores = {
  /** Opens Android's directory picker. The access outlives a reboot. Null when cancelled. */
  pickDirectory(): Promise<{ uri: string; name: string } | null>;
  openDirectoryStore(directoryUri: string): BackupStore;
  openWebDavStore(account: WebDavAccount): BackupStore;
};

export type BackupWorker = {
  /** Keeps the process running, with `title` in a notification, until the 'BackupTask' has ended. */
  startWorker(title: string): Promise<void>;
};

export type FileDigests = {
  /** `uri` may be a `content:` URI. Rejects when the file cannot be read. */
  computeSha256(uri: string): Promise<string>;
};

export type BackupServices = {
  archives: Archives;
  backupStores: BackupStores;
  backupWorker: BackupWorker;
  fileDigests: FileDigests;
};
