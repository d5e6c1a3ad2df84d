import type { Database } from '../../database/database';
import { type DocumentContents, findDocumentContents } from '../../database/queries/document-contents';

/** Throws when the document does not exist, as after a deletion on another device. */
export function getDocumentContents(database: Database, documentId: string): DocumentContents {
  const contents = findDocumentContents(database, documentId);
  if (!contents) throw new Error(`No document exists with documentId ${documentId}`);
  return contents;
}
