export interface WritableFile {
  uri: string;
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** Files in the cache directory: exports, backups, and copies made by the system's pickers. */
export interface TemporaryFiles {
  /** Creates an empty file named `fileName` in a directory of its own. */
  createFile(fileName: string): WritableFile;
  getByteCount(uri: string): number;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): void;
  /** Deletes the files that an earlier run of the app did not delete. */
  deleteStaleFiles(): void;
}

export interface FileDialogs {
  /**
   * Opens the share sheet for the temporary file at `uri` and resolves when it closes; the system does not report
   * whether the user shared. Deletes the file once the receiving app has had time to read it, also on failure.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Opens the file picker. Returns the URI of a temporary copy, or null when the user cancels. */
  pickFile(mimeType: string): Promise<string | null>;
}
