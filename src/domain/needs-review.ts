import type { Document } from './document';
import type { ExtractedField } from './extracted-field';

/** Use this and not the stored `status`, which sync can combine with rows that another device reviewed. */
export function needsReview(document: Document, fields: readonly ExtractedField[]): boolean {
  return [document, ...fields].some((record) => record.reviewReasons.length > 0);
}
