import type { Database } from '../../database/database';
import { findRecord } from '../../database/queries/records';
import { findServerRecord } from '../../database/queries/server-records';
import { getDocumentId, type RecordType } from '../../domain/records';
import type { CloudSave } from '../../services/sync/cloud-store';
import { encodePayload, getImageFileName, getRecordName, type TypedRecord } from './cloud-payload';
import type { SyncContext } from './sync-context';

export interface Upload extends TypedRecord {
  save: CloudSave;
}

function belongsToDraft(database: Database, record: TypedRecord['record']): boolean {
  const documentId = getDocumentId(record);
  return documentId !== null && findRecord(database, 'Document', documentId)?.status === 'processing';
}

/**
 * Returns the upload of the record's current version, or null while it must stay in the outbox: it belongs to a
 * draft, the server's version is staged, or it is a page whose image neither this device nor the server has.
 */
export function prepareUpload(
  { database, imageStore }: SyncContext,
  type: RecordType,
  id: string,
): Upload | null {
  const record = findRecord(database, type, id);
  const recordName = getRecordName(type, id);
  const serverRecord = findServerRecord(database, recordName);
  const isStaged = serverRecord !== null && serverRecord.stagedPayload !== null;
  if (!record || isStaged || belongsToDraft(database, record)) return null;

  const fileName = serverRecord?.hasImage ? null : getImageFileName(record);
  if (fileName !== null && !imageStore.hasImage(fileName)) return null;

  const save = {
    recordType: type,
    recordName,
    payload: encodePayload({ type, record }),
    systemFields: serverRecord?.systemFields ?? null,
    imageUri: fileName === null ? null : imageStore.getImageUri(fileName),
    removesImage: type === 'PageImage' && record.deleted,
  };
  return { type, record, save };
}
