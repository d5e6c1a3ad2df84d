import { findDocumentContents } from '../../database/queries/document-contents';
import { getSettings } from '../../database/queries/settings';
import type { Language } from '../../domain/language';
import { getDefaultCalendar } from '../../domain/settings';
import { buildDocumentReport, type DocumentReport } from '../../export/document-report';
import { toExportedDocument } from '../../export/exported-document';
import type { Services } from '../../services/services';

/** Returns null when the document has been deleted, as sync can do during an export. */
export function readDocumentReport(
  { database, clock }: Services,
  documentId: string,
  language: Language,
): DocumentReport | null {
  const contents = findDocumentContents(database, documentId);
  const calendar = getSettings(database).calendar ?? getDefaultCalendar(language);
  return (
    contents && buildDocumentReport(toExportedDocument(contents), { language, calendar }, clock.getNow())
  );
}
