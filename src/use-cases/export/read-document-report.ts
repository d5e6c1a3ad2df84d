import { getSettings } from '../../database/queries/settings';
import type { Language } from '../../domain/language';
import { getDefaultCalendar } from '../../domain/settings';
import { buildDocumentReport, type DocumentReport } from '../../export/document-report';
import type { Services } from '../../services/services';
import { readExportedDocument } from './read-exported-document';

export function readDocumentReport(
  { database, clock }: Services,
  documentId: string,
  language: Language,
): DocumentReport | null {
  const exported = readExportedDocument(database, documentId);
  const calendar = getSettings(database).calendar ?? getDefaultCalendar(language);
  return exported && buildDocumentReport(exported, { language, calendar }, clock.getNow());
}
