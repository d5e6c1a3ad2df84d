import { type AnalysisOptions, analyzePages } from '../src/analysis/analyze-pages';
import { detectScript } from '../src/analysis/text/script';
import type { FieldKey } from '../src/domain/extracted-field';
import { buildPage } from './build-page';

export const TODAY = '2027-01-09';

/**
 * Analyzes the page that `table` draws (see `buildPage`). A table that starts in Arabic script is
 * right-to-left.
 */
export function analyzeTable(table: string, options: Partial<AnalysisOptions> = {}) {
  const isRightToLeft = detectScript(table.trim().charAt(0)) === 'arabic';
  return analyzePages([buildPage(table, { isRightToLeft })], { today: TODAY, ...options });
}

/** Returns the first field with `key`, and with `qualifier` if given, of the page that `table` draws. */
export async function extractField(table: string, key: FieldKey, qualifier?: string) {
  const { fields } = await analyzeTable(table);
  return fields.find(
    (field) => field.key === key && (qualifier === undefined || field.qualifier === qualifier),
  );
}
