import type { Timestamp } from './time';

/** The columns that every synced record has. */
export interface StoredRecord {
  id: string;
  updatedAt: Timestamp;
  /** A deleted record is a tombstone: it keeps its identity and no content. */
  deleted: boolean;
}
