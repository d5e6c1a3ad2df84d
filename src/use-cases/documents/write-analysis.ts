import isEqual from 'fast-deep-equal';

import { findMissingValueReasons } from '../../analysis/assess-document';
import { describeDocument } from '../../analysis/describe-document';
import { findField } from '../../analysis/document-facts';
import { suggestTasks } from '../../analysis/suggest-tasks';
import type { DatabaseServices } from '../../database/database';
import type { DocumentContents } from '../../database/queries/document-contents';
import type { RecordWriter } from '../../database/write-records';
import type { AnalysisEngine, DocumentReviewReason } from '../../domain/document';
import type { DocumentAnalysis } from '../../domain/document-analysis';
import { mergeGeneratedText } from '../../domain/trilingual';
import { type DocumentState, getFacts, hasEditedStandardRow } from './document-state';
import { mergeGeneratedTitle } from './edit-readings';
import { mergeAnalyzedFields } from './merge-analyzed-fields';
import { writeDocumentState } from './write-document-state';
import { writeSuggestedTasks } from './write-suggested-tasks';

/** Returns whether the user chose another category than `analysis`, or added, changed or removed a standard row. */
function hasUserValues(merged: DocumentState, analysis: DocumentAnalysis): boolean {
  return (
    merged.document.category !== analysis.category ||
    hasEditedStandardRow(merged) ||
    analysis.fields.some(({ key, qualifier }) => !findField(merged.fields, key, qualifier))
  );
}

function mergeReviewReasons(merged: DocumentState, analysis: DocumentAnalysis): DocumentReviewReason[] {
  const supersededReasons: DocumentReviewReason[] = ['missing_date', 'missing_amount'];
  if (merged.document.categoryEdited) supersededReasons.push('unknown_category');
  return [
    ...analysis.reviewReasons.filter((reason) => !supersededReasons.includes(reason)),
    ...findMissingValueReasons(getFacts(merged)),
  ];
}

/**
 * Stores `analysis` of `contents.pages` in the transaction of `writer`. It overwrites no hand edit and never lowers
 * `sensitive`. Where the user changed the category or a row, the title, summary and tasks follow the user's values.
 */
export function writeAnalysis(
  services: DatabaseServices,
  writer: RecordWriter,
  contents: DocumentContents,
  analysis: DocumentAnalysis,
  analysisEngine: AnalysisEngine,
): void {
  const stored = contents.document;
  const { category, subtype } =
    stored.categoryEdited && stored.category !== analysis.category ? stored : analysis;
  const fields = mergeAnalyzedFields(services.database, contents, analysis, category);
  const merged = { document: { ...stored, category, subtype }, fields };
  const facts = getFacts(merged);
  const { title, summary, tasks } = hasUserValues(merged, analysis)
    ? { ...describeDocument(facts), tasks: suggestTasks(facts, services.clock.getNow().date) }
    : analysis;
  const keepsPersonName = stored.personNameEdited || findField(fields, 'holder_name')?.valueEdited;

  const next: DocumentState = {
    fields,
    document: {
      ...merged.document,
      analysisEngine,
      title: mergeGeneratedTitle(stored, title),
      summary: mergeGeneratedText(stored.summary, summary),
      sensitive: stored.sensitive || analysis.sensitive,
      personName: keepsPersonName ? stored.personName : analysis.personName,
      reviewReasons: mergeReviewReasons(merged, analysis),
    },
  };
  contents.pages.forEach((page, pageIndex) => {
    const analyzedPage = { ...page, ...analysis.pages[pageIndex] };
    if (!isEqual(analyzedPage, page)) writer.saveRecord('PageImage', analyzedPage);
  });
  writeDocumentState(writer, contents, next);
  writeSuggestedTasks(services, writer, contents, next, tasks);
}
