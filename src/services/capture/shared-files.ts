/** A temporary copy of a file from outside the app. The receiver deletes it. */
export interface IncomingFile {
  uri: string;
  mimeType: string;
}

/** The files that other apps share to this one. */
export interface SharedFiles {
  /** Returns the files of the latest share. A second call returns none. */
  takeFiles(): Promise<IncomingFile[]>;
}
