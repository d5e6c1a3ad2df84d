import type { Database } from '../../database/database';
import { findDocumentContents } from '../../database/queries/document-contents';
import { type ExportedDocument, toExportedDocument } from '../../export/exported-document';
import { getCurrentSummary } from '../documents/get-current-summary';

/** Returns null when the document has been deleted, as sync can do during an export. */
export function readExportedDocument(database: Database, documentId: string): ExportedDocument | null {
  const contents = findDocumentContents(database, documentId);
  if (!contents) return null;
  return toExportedDocument({
    ...contents,
    document: { ...contents.document, summary: getCurrentSummary(contents) },
  });
}
