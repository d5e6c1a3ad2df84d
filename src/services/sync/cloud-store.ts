import type { Unsubscribe } from '../../domain/event-emitter';
import type { RecordType } from '../../domain/records';
import type { SyncFailure } from '../../domain/sync-state';

export type CloudErrorCode =
  SyncFailure | 'zone_missing' | 'record_missing' | 'token_expired' | 'limit_exceeded';

export class CloudError extends Error {
  override readonly name = 'CloudError';
  readonly code: CloudErrorCode;
  /** The delay that the server requires before the next request. */
  readonly retryAfterMs: number;

  constructor(code: CloudErrorCode, retryAfterMs = 0) {
    super(`Cloud request failed with code ${code}`);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isCloudError(error: unknown, code: CloudErrorCode): boolean {
  return error instanceof CloudError && error.code === code;
}

/** The server's version of a record, without its image. */
export interface CloudRecord {
  recordName: string;
  payload: string;
  /** Opaque. Holds the change tag of this version. */
  systemFields: string;
}

export interface CloudSave {
  recordType: RecordType;
  recordName: string;
  payload: string;
  /** Those of the version to replace, or null to create the record. */
  systemFields: string | null;
  /** The file to store as the record's image, or null to upload none. */
  imageUri: string | null;
  removesImage: boolean;
}

export type CloudSaveResult =
  | { status: 'saved'; systemFields: string }
  | { status: 'conflict'; serverRecord: CloudRecord }
  | { status: 'failed'; error: CloudError };

export interface CloudChanges {
  records: CloudRecord[];
  changeToken: string;
  hasMore: boolean;
}

/** One zone of the signed-in user's private database. Each request rejects with a `CloudError`. */
export interface CloudStore {
  getAccountId(): Promise<string>;
  /** Creates the zone and its subscription. An existing zone keeps its records. */
  createZone(): Promise<void>;
  deleteZone(): Promise<void>;
  /** Returns one page of the records changed after `changeToken`, or of all records when it is null. */
  fetchChanges(changeToken: string | null): Promise<CloudChanges>;
  /** Saves each record independently. Returns the results in the order of `saves`. */
  saveRecords(saves: CloudSave[]): Promise<CloudSaveResult[]>;
  /** Returns the URI of a temporary copy of the record's image, or null when there is no such image. */
  downloadImage(recordName: string): Promise<string | null>;
  /** Calls `listener` when the zone or the account changes. A background launch lasts until it resolves. */
  subscribe(listener: () => Promise<void>): Unsubscribe;
}
