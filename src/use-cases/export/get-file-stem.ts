import { findLiveRecord } from '../../database/queries/records';
import { maskCardNumbers } from '../../domain/card-number';
import type { Language } from '../../domain/language';
import { getText } from '../../domain/trilingual';
import { toFileStem } from '../../export/to-file-stem';
import { getTranslator } from '../../i18n/translator';
import type { Services } from '../../services/services';

/** Names the export of one document after its title, and that of several after today's date. */
export function getFileStem(
  { database, clock }: Services,
  documentIds: readonly string[],
  language: Language,
): string {
  const t = getTranslator(language);
  const [documentId] = documentIds;
  if (documentId === undefined || documentIds.length > 1)
    return `${t('export.archiveName')} ${clock.getNow().date}`;
  const title = findLiveRecord(database, 'Document', documentId)?.title;
  return (title && toFileStem(maskCardNumbers(getText(title, language)))) || t('export.untitledName');
}
