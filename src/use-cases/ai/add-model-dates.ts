import { findMissingValueReasons } from '../../analysis/assess-document';
import { describeDocument } from '../../analysis/describe-document';
import { listPrintedDates } from '../../analysis/list-printed-dates';
import { suggestTasks } from '../../analysis/suggest-tasks';
import type { AnalyzedField, DocumentAnalysis } from '../../domain/document-analysis';
import { foldText } from '../../domain/fold-text';
import type { IsoDate } from '../../domain/time';
import type { ModelOutput } from './model-output';

type ModelDate = ModelOutput['dates'][number];

/** `14-Feb-2027` becomes `14 feb 2027`. */
function normalizeDateText(text: string): string {
  return foldText(text)
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/** The model only selects a printed date. Its value comes from the standard date parser. */
function findPrintedDate(
  { pages, category }: DocumentAnalysis,
  { key, printedText }: ModelDate,
  today: IsoDate,
): AnalyzedField | undefined {
  const expectedText = normalizeDateText(printedText);
  return listPrintedDates(pages, { key, category, today }).find((field) =>
    [field.printedText, field.dateValue].some(
      (text) => text !== null && normalizeDateText(text) === expectedText,
    ),
  );
}

/**
 * Adds each of `modelDates` that occurs in the text and that `analysis` lacks, and updates what derives from the
 * fields. An added date is flagged for review, because no known label confirms its meaning.
 */
export function addModelDates(
  analysis: DocumentAnalysis,
  modelDates: readonly ModelDate[],
  today: IsoDate,
): DocumentAnalysis {
  const fields = [...analysis.fields];
  for (const modelDate of modelDates) {
    const date = findPrintedDate(analysis, modelDate, today);
    if (!date || fields.some((field) => field.key === date.key || field.dateValue === date.dateValue))
      continue;
    fields.push({ ...date, reviewReasons: [...new Set([...date.reviewReasons, 'missing_label' as const])] });
  }
  if (fields.length === analysis.fields.length) return analysis;

  const facts = { ...analysis, fields };
  const isDateMissing = findMissingValueReasons(facts).includes('missing_date');
  return {
    ...facts,
    summary: describeDocument(facts).summary,
    tasks: suggestTasks(facts, today),
    status: 'needs_review',
    reviewReasons: analysis.reviewReasons.filter((reason) => reason !== 'missing_date' || isDateMissing),
  };
}
