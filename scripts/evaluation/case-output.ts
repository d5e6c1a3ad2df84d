import type { AnalyzedField, DocumentAnalysis } from '../../src/domain/document-analysis';
import { toDecimalString } from '../../src/domain/money';
import type { LocalizedText } from '../../src/domain/trilingual';

/** What `npm run analyze` prints for one document. */
export interface CaseOutput extends Pick<
  DocumentAnalysis,
  'category' | 'status' | 'sensitive' | 'title' | 'summary'
> {
  id: string;
  /** The first row of each key, and `currency`. */
  fields: Record<string, string>;
  flaggedKeys: string[];
  taskDates: string[];
  taskTitles: LocalizedText[];
  rawText: string;
}

function formatValue({ dateValue, amountMinor, currency, value }: AnalyzedField): string {
  return dateValue ?? (amountMinor === null ? value.en : toDecimalString(amountMinor, currency));
}

export function createCaseOutput(id: string, analysis: DocumentAnalysis): CaseOutput {
  const { category, status, sensitive, title, summary, fields, tasks, pages } = analysis;
  const firstRows = fields.filter((field) => fields.find(({ key }) => key === field.key) === field);
  const currency = firstRows.find(({ key }) => key === 'amount')?.currency;
  return {
    id,
    category,
    status,
    sensitive,
    fields: {
      ...Object.fromEntries(firstRows.map((field) => [field.key, formatValue(field)])),
      ...(currency && { currency }),
    },
    flaggedKeys: firstRows.filter((field) => field.reviewReasons.length > 0).map((field) => field.key),
    taskDates: tasks.flatMap((task) => task.dueDate ?? []),
    title,
    summary,
    taskTitles: tasks.map((task) => task.title),
    rawText: pages.map((page) => page.rawText).join('\n\n'),
  };
}
