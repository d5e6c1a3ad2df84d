import { createEventEmitter } from '../../src/domain/event-emitter';
import {
  type CloudChanges,
  CloudError,
  type CloudRecord,
  type CloudSave,
  type CloudSaveResult,
} from '../../src/services/sync/cloud-store';

type Image = Uint8Array<ArrayBuffer>;

/** A save as the server receives it, with the image's content in place of its URI. */
export type ServerSave = Omit<CloudSave, 'recordType' | 'imageUri'> & { image: Image | null };

interface ZoneRecord extends CloudRecord {
  image: Image | null;
}

interface Zone {
  records: Map<string, ZoneRecord>;
  /** Every saved version, in order. A change token holds an index into it. */
  changeLog: ZoneRecord[];
  byteCount: number;
}

export type InMemoryCloudAccount = ReturnType<typeof createInMemoryCloudAccount>;

const omitImage = ({ image, ...record }: ZoneRecord): CloudRecord => record;
const countBytes = ({ payload, image }: ZoneRecord) => payload.length + (image?.length ?? 0);

/** The server side of one iCloud account, with CloudKit's change tags, limits, paging and errors. */
export function createInMemoryCloudAccount(id = 'account') {
  const limits = {
    pageSize: 100,
    requestRecordCount: 400,
    requestByteCount: 2_000_000,
    recordByteCount: 1_000_000,
    quotaByteCount: Infinity,
  };
  /** Emits the device that changed the zone. */
  const zoneChanges = createEventEmitter<object>();
  let zone: Zone | null = null;
  let tokenEpoch = 0;
  let lastChangeTag = 0;

  function getZone(): Zone {
    if (!zone) throw new CloudError('zone_missing');
    return zone;
  }

  function saveRecord({
    recordName,
    payload,
    systemFields,
    image,
    removesImage,
  }: ServerSave): CloudSaveResult {
    if (!zone) return { status: 'failed', error: new CloudError('zone_missing') };
    if (payload.length > limits.recordByteCount)
      return { status: 'failed', error: new CloudError('limit_exceeded') };
    const previous = zone.records.get(recordName);
    if (!previous && systemFields !== null)
      return { status: 'failed', error: new CloudError('record_missing') };
    if (previous && previous.systemFields !== systemFields)
      return { status: 'conflict', serverRecord: omitImage(previous) };

    lastChangeTag += 1;
    const record = {
      recordName,
      payload,
      systemFields: `tag-${lastChangeTag}`,
      image: removesImage ? null : (image ?? previous?.image ?? null),
    };
    const addedByteCount = countBytes(record) - (previous ? countBytes(previous) : 0);
    if (addedByteCount > 0 && zone.byteCount + addedByteCount > limits.quotaByteCount) {
      return { status: 'failed', error: new CloudError('quota_exceeded') };
    }
    zone.records.set(recordName, record);
    zone.changeLog.push(record);
    zone.byteCount += addedByteCount;
    return { status: 'saved', systemFields: record.systemFields };
  }

  return {
    id,
    limits,
    zoneChanges,
    createZone(): void {
      zone ??= { records: new Map(), changeLog: [], byteCount: 0 };
    },
    deleteZone(): void {
      zone = null;
      tokenEpoch += 1;
    },
    expireChangeTokens(): void {
      tokenEpoch += 1;
    },
    fetchChanges(changeToken: string | null): CloudChanges {
      const { records, changeLog } = getZone();
      const [epoch = tokenEpoch, startIndex = 0] = changeToken?.split(':').map(Number) ?? [];
      if (epoch !== tokenEpoch) throw new CloudError('token_expired');
      const endIndex = Math.min(startIndex + limits.pageSize, changeLog.length);
      const currentVersions = changeLog
        .slice(startIndex, endIndex)
        .filter((record) => records.get(record.recordName) === record);
      return {
        records: currentVersions.map(omitImage),
        changeToken: `${tokenEpoch}:${endIndex}`,
        hasMore: endIndex < changeLog.length,
      };
    },
    saveRecords(saves: ServerSave[]): CloudSaveResult[] {
      const byteCount = saves.reduce((count, save) => count + save.payload.length, 0);
      if (saves.length > limits.requestRecordCount || byteCount > limits.requestByteCount)
        throw new CloudError('limit_exceeded');
      return saves.map(saveRecord);
    },
    findImage: (recordName: string): Image | null => getZone().records.get(recordName)?.image ?? null,
    /** Removes a record without a tombstone, as the CloudKit console can. */
    purgeRecord(recordName: string): void {
      getZone().records.delete(recordName);
    },
    listRecords: (): ZoneRecord[] => [...(zone?.records.values() ?? [])],
  };
}
