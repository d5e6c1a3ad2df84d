import { findMissingValueReasons } from '../../analysis/assess-document';
import { describeDocument } from '../../analysis/describe-document';
import { findField } from '../../analysis/document-facts';
import { listPrintedDates } from '../../analysis/list-printed-dates';
import { suggestTasks } from '../../analysis/suggest-tasks';
import type { AnalyzedField, DocumentAnalysis } from '../../domain/document-analysis';
import type { FieldReviewReason } from '../../domain/extracted-field';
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

function addReviewReasons(field: AnalyzedField, reasons: readonly FieldReviewReason[]): AnalyzedField {
  return { ...field, reviewReasons: [...new Set([...field.reviewReasons, ...reasons])] };
}

/** Adds `date`, or puts it in place of an unlabelled guess, which review then offers as an alternative. */
function mergeDate(fields: AnalyzedField[], date: AnalyzedField): AnalyzedField[] {
  if (fields.some((field) => field.dateValue === date.dateValue)) return fields;
  const standardField = findField(fields, date.key);
  if (!standardField) return [...fields, addReviewReasons(date, ['missing_label'])];

  const { dateValue, sourceCalendar, reviewReasons } = standardField;
  if (!reviewReasons.includes('missing_label') || dateValue === null) return fields;
  const alternativeDates = [
    ...date.alternativeDates,
    { date: dateValue, calendar: sourceCalendar ?? 'gregorian' },
  ];
  const replacement = addReviewReasons({ ...date, alternativeDates }, reviewReasons);
  return fields.map((field) => (field === standardField ? replacement : field));
}

/**
 * Merges each of `modelDates` that occurs in the text, and updates what derives from the fields. A date that the
 * model selects is always flagged for review, because no known label confirms its meaning.
 */
export function addModelDates(
  analysis: DocumentAnalysis,
  modelDates: readonly ModelDate[],
  today: IsoDate,
): DocumentAnalysis {
  const printedDates = modelDates.flatMap((modelDate) => findPrintedDate(analysis, modelDate, today) ?? []);
  const fields = printedDates.reduce(mergeDate, analysis.fields);
  if (fields === analysis.fields) return analysis;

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
