import type { DatabaseServices } from '../../database/database';
import { findLiveRecord } from '../../database/queries/records';
import { writeRecords } from '../../database/write-records';
import type { DateReading } from '../../domain/extracted-field';
import { getDocumentState } from './document-state';
import { markReviewed, setDate } from './set-field-value';
import { writeUserChange } from './write-user-change';

/** Clears the flags of the row `fieldId`. `reading` is the date that the user chose for a date row. */
export function confirmField(services: DatabaseServices, fieldId: string, reading?: DateReading): void {
  writeRecords(services, (writer) => {
    const stored = findLiveRecord(services.database, 'ExtractedField', fieldId);
    if (!stored) throw new Error(`No field exists with fieldId ${fieldId}`);
    const confirmed = markReviewed(reading ? setDate(stored, reading) : stored);
    const previous = getDocumentState(services.database, stored.documentId);
    const fields = previous.fields.map((field) => (field.id === fieldId ? confirmed : field));
    writeUserChange(services, writer, previous, { ...previous, fields });
  });
}
