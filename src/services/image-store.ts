export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

/** The private directory of page images. A stored file never changes: new content takes a new name. */
export interface ImageStore {
  /** Copies the JPEG at `sourceUri` into the store and creates its thumbnail. Stores nothing on failure. */
  addImage(fileName: string, sourceUri: string): Promise<void>;
  /** Stores the JPEG `bytes` and creates the thumbnail. Stores nothing on failure. */
  writeImage(fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readImage(fileName: string): Promise<Uint8Array<ArrayBuffer>>;
  hasImage(fileName: string): boolean;
  getImageUri(fileName: string): string;
  getThumbnailUri(fileName: string): string;
  /** Deletes the image and its thumbnail. Does nothing when `fileName` is not stored. */
  deleteImage(fileName: string): void;
  /** Lists the files that earlier runs of the app stored, and none that is written while it is pending. */
  listEarlierFileNames(): Promise<string[]>;
}
