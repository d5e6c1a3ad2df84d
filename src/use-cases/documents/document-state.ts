import type { DocumentFacts } from '../../analysis/document-facts';
import type { Database } from '../../database/database';
import { listFields } from '../../database/queries/document-contents';
import { findLiveRecord } from '../../database/queries/records';
import type { Document } from '../../domain/document';
import type { ExtractedField } from '../../domain/extracted-field';

/** A document and its rows, before or after a change. */
export interface DocumentState {
  document: Document;
  fields: ExtractedField[];
}

export function getDocumentState(database: Database, documentId: string): DocumentState {
  const document = findLiveRecord(database, 'Document', documentId);
  if (!document) throw new Error(`No document exists with documentId ${documentId}`);
  return { document, fields: listFields(database, documentId) };
}

export function getFacts({ document, fields }: DocumentState): DocumentFacts {
  return { category: document.category, subtype: document.subtype, fields };
}

export function hasEditedStandardRow({ fields }: DocumentState): boolean {
  return fields.some((field) => field.valueEdited && !field.isCustom);
}
