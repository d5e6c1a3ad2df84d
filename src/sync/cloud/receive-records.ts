import { addImageDownload } from '../../database/queries/image-downloads';
import { saveServerRecord } from '../../database/queries/server-records';
import { addOutboxEntry, removeOutboxEntry } from '../../database/queries/sync-outbox';
import type { RecordWriter } from '../../database/write-records';
import type { CloudRecord } from '../../services/sync/cloud-store';
import { mergeAndRepair } from '../records/merge-and-repair';
import { mergeRecord } from '../records/merge-record';
import { decodePayload, getImageFileName, type TypedRecord } from './cloud-payload';
import type { SyncContext } from './sync-context';

/** Returns false when `record` must wait for its document. */
function mergeServerVersion(
  { database, imageStore }: SyncContext,
  writer: RecordWriter,
  { type, record }: TypedRecord,
): boolean {
  const result = mergeRecord(database, writer, type, record);
  if (result === 'missing_document') return false;
  if (result === 'superseded') addOutboxEntry(database, type, record.id);
  else removeOutboxEntry(database, type, record.id);

  const fileName = getImageFileName(record);
  if (fileName !== null && !imageStore.hasImage(fileName)) addImageDownload(database, record.id);
  return true;
}

/** Merges `cloudRecords`, documents first, and stages those that are unreadable or wait for their document. */
export function receiveRecords(
  context: SyncContext,
  writer: RecordWriter,
  cloudRecords: CloudRecord[],
): void {
  const entries = cloudRecords.map((cloudRecord) => ({
    ...cloudRecord,
    decoded: decodePayload(cloudRecord),
  }));
  const documentEntries = entries.filter((entry) => entry.decoded?.type === 'Document');
  const otherEntries = entries.filter((entry) => entry.decoded?.type !== 'Document');
  const incomingRecords = entries.flatMap((entry) => entry.decoded?.record ?? []);

  mergeAndRepair(context, writer, incomingRecords, () => {
    for (const { recordName, systemFields, payload, decoded } of [...documentEntries, ...otherEntries]) {
      const isMerged = decoded !== null && mergeServerVersion(context, writer, decoded);
      saveServerRecord(context.database, {
        recordName,
        systemFields,
        hasImage: decoded !== null && getImageFileName(decoded.record) !== null,
        stagedPayload: isMerged ? null : payload,
      });
    }
  });
}
