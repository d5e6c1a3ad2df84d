import isEqual from 'fast-deep-equal';

import type { RecordWriter } from '../../database/write-records';
import type { Document } from '../../domain/document';
import { needsReview } from '../../domain/needs-review';
import type { DocumentState } from './document-state';

/**
 * Stores `next` with the status that its review reasons give. A record that equals its version in `previous` is
 * not written, so it keeps its `updatedAt` and cannot win a sync conflict against an edit on another device.
 */
export function writeDocumentState(writer: RecordWriter, previous: DocumentState, next: DocumentState): void {
  const status = needsReview(next.document, next.fields) ? 'needs_review' : 'ready';
  const document: Document = { ...next.document, status };
  if (!isEqual(document, previous.document)) writer.saveRecord('Document', document);

  const unmatchedFields = new Map(previous.fields.map((field) => [field.id, field]));
  for (const field of next.fields) {
    if (!isEqual(field, unmatchedFields.get(field.id))) writer.saveRecord('ExtractedField', field);
    unmatchedFields.delete(field.id);
  }
  for (const fieldId of unmatchedFields.keys()) writer.deleteRecord('ExtractedField', fieldId);
}
