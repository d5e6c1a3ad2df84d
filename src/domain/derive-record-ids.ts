/** A row or a suggested task has the same id on every device, so that sync merges the two and duplicates neither. */
import { deriveId } from './derive-id';
import type { FieldIdentity } from './document-analysis';

export function deriveFieldId(documentId: string, { key, qualifier }: FieldIdentity): string {
  return deriveId(documentId, 'field', key, qualifier);
}

export function deriveSuggestedTaskId(documentId: string, action: string): string {
  return deriveId(documentId, 'task', action);
}
