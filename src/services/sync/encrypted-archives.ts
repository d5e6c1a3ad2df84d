export interface ArchiveEntry {
  name: string;
  byteCount: number;
}

export interface ArchiveWriter {
  addEntry(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
}

export interface ArchiveReader {
  listEntries(): Promise<ArchiveEntry[]>;
  readEntry(name: string): Promise<Uint8Array<ArrayBuffer>>;
  close(): Promise<void>;
}

/** Passphrase-encrypted files of named entries. Reading an unusable file rejects with a `BackupError`. */
export interface EncryptedArchives {
  /** Starts an archive in the empty file at `uri`. */
  createArchive(uri: string, passphrase: string): Promise<ArchiveWriter>;
  openArchive(uri: string, passphrase: string): Promise<ArchiveReader>;
}
