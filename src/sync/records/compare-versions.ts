import type { RecordType } from '../../domain/records';
import type { StoredRecord } from '../../domain/stored-record';

/** A page is included, because its image is erased from the cloud with it. */
const TYPES_WITH_FINAL_DELETION: RecordType[] = ['Document', 'PageImage'];

/** Such a row beats a later version that analysis or a change of category wrote on another device. */
function hasEditedValue(record: StoredRecord): boolean {
  return 'valueEdited' in record && record.valueEdited === true;
}

function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function serializeWithSortedKeys(record: StoredRecord): string {
  return JSON.stringify(record, (_key, value: unknown) => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    return Object.fromEntries(Object.entries(value).sort(([left], [right]) => compareStrings(left, right)));
  });
}

/**
 * Orders two versions of one record: positive when `left` wins, negative when `right` wins, and zero when they
 * are identical. The order is total, so devices agree on the winner in whichever order the versions arrive.
 */
export function compareVersions(type: RecordType, left: StoredRecord, right: StoredRecord): number {
  const deletionOrder = Number(left.deleted) - Number(right.deleted);
  if (deletionOrder !== 0 && TYPES_WITH_FINAL_DELETION.includes(type)) return deletionOrder;
  return (
    Number(hasEditedValue(left)) - Number(hasEditedValue(right)) ||
    left.updatedAt - right.updatedAt ||
    deletionOrder ||
    compareStrings(serializeWithSortedKeys(left), serializeWithSortedKeys(right))
  );
}
