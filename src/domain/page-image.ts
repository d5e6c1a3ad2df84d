import type { RecognizedLine } from './recognized-line';
import type { StoredRecord } from './stored-record';

export interface PageImage extends StoredRecord {
  documentId: string;
  order: number;
  /** The JPEG's name in the image store. The URI is derived, because the iOS container path changes. */
  fileName: string;
  width: number;
  height: number;
  /** The redacted text of `lines`. */
  rawText: string;
  lines: RecognizedLine[];
}
