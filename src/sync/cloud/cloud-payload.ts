import { z } from 'zod';

import { RECORD_TYPES, type RecordByType, type RecordType } from '../../domain/records';
import type { CloudRecord } from '../../services/sync/cloud-store';
import { parseJson } from '../parse-json';
import { RECORD_FORMAT_VERSION, RECORD_SCHEMAS } from '../records/record-schemas';

export interface TypedRecord {
  type: RecordType;
  record: RecordByType[RecordType];
}

const envelopeSchema = z.looseObject({ version: z.int().positive() });

export function getRecordName(type: RecordType, id: string): string {
  return `${type}_${id}`;
}

/** Returns the name of the image file that belongs to `record`, which only a live page has. */
export function getImageFileName(record: TypedRecord['record']): string | null {
  return 'fileName' in record && !record.deleted ? record.fileName : null;
}

/** Throws when `record` is one that other devices would reject. */
export function encodePayload({ type, record }: TypedRecord): string {
  return JSON.stringify({ version: RECORD_FORMAT_VERSION, record: RECORD_SCHEMAS[type].parse(record) });
}

export function hasNewerFormat({ payload }: CloudRecord): boolean {
  const envelope = envelopeSchema.safeParse(parseJson(payload)).data;
  return envelope !== undefined && envelope.version > RECORD_FORMAT_VERSION;
}

/** Returns null when the payload is malformed, has a newer format, or belongs to a different record. */
export function decodePayload({ recordName, payload }: CloudRecord): TypedRecord | null {
  const envelope = envelopeSchema.safeParse(parseJson(payload)).data;
  const type = RECORD_TYPES.find((candidate) => recordName.startsWith(candidate));
  if (!envelope || envelope.version > RECORD_FORMAT_VERSION || !type) return null;
  const record = RECORD_SCHEMAS[type].safeParse(envelope.record).data;
  return record && getRecordName(type, record.id) === recordName ? { type, record } : null;
}
