import type { Category } from '../domain/document';
import type { AnalyzedField } from '../domain/document-analysis';
import type { DateFieldKey } from '../domain/extracted-field';
import type { RecognizedPage } from '../domain/recognized-line';
import type { IsoDate } from '../domain/time';
import { createField } from './create-fields';
import { chooseAmongEquals, readCandidates } from './extraction/dates/choose-date';
import { collectDateCandidates } from './extraction/dates/collect-date-candidates';
import { parsePages } from './parse-pages';

/**
 * Returns each date printed in `pages` as the field that it would be under `key`, with the doubts about its
 * reading. Dates that are labelled as no deadline, such as a meter reading's, are left out.
 */
export function listPrintedDates(
  pages: readonly RecognizedPage[],
  { key, category, today }: { key: DateFieldKey; category: Category; today: IsoDate },
): AnalyzedField[] {
  const document = parsePages(pages, today);
  return readCandidates(collectDateCandidates(document), key, document)
    .flatMap((candidate) => chooseAmongEquals({ key, roles: [] }, [candidate], []) ?? [])
    .map((found) => createField(found, category, document.origin));
}
