import isEqual from 'fast-deep-equal';

import { findMissingValueReasons, isSensitiveCategory } from '../../analysis/assess-document';
import { describeDocument } from '../../analysis/describe-document';
import { findField } from '../../analysis/document-facts';
import { suggestTasks } from '../../analysis/suggest-tasks';
import type { DatabaseServices } from '../../database/database';
import type { RecordWriter } from '../../database/write-records';
import type { Document, DocumentReviewReason } from '../../domain/document';
import { mapLanguages } from '../../domain/language';
import { mergeGeneratedText } from '../../domain/trilingual';
import { type DocumentState, getFacts } from './document-state';
import { mergeGeneratedTitle } from './edit-readings';
import { writeDocumentState } from './write-document-state';
import { writeSuggestedTasks } from './write-suggested-tasks';

function reviseDescription(
  previous: DocumentState,
  next: DocumentState,
): Pick<Document, 'title' | 'summary'> {
  const { summary, analysisEngine } = next.document;
  const generated = describeDocument(getFacts(next));
  // A summary by the AI model cannot be written again here, so it stays until the facts change.
  const keepsSummary = analysisEngine === 'ai' && isEqual(getFacts(previous), getFacts(next));
  return {
    title: mergeGeneratedTitle(next.document, generated.title),
    summary: mergeGeneratedText(
      summary,
      mapLanguages((language) => (keepsSummary ? summary[language] : null) ?? generated.summary[language]),
    ),
  };
}

function revisePersonName(previous: DocumentState, { document, fields }: DocumentState): string | null {
  const holderName = findField(fields, 'holder_name')?.value.en;
  const isHolderChanged = holderName !== findField(previous.fields, 'holder_name')?.value.en;
  return isHolderChanged && !document.personNameEdited ? (holderName ?? null) : document.personName;
}

/** Drops the reasons that the change resolves. A missing value that the user has accepted is not reported again. */
function reviseReviewReasons(previous: DocumentState, next: DocumentState): DocumentReviewReason[] {
  const missingReasons = findMissingValueReasons(getFacts(next));
  const previousMissingReasons = findMissingValueReasons(getFacts(previous));
  const hasTypedDetails = next.fields.some((field) => field.valueEdited);
  const isResolved: Record<DocumentReviewReason, boolean> = {
    no_text: hasTypedDetails,
    processing_failed: hasTypedDetails,
    processing_interrupted: hasTypedDetails,
    unsupported_language: false,
    unknown_category: next.document.categoryEdited,
    missing_date: !missingReasons.includes('missing_date'),
    missing_amount: !missingReasons.includes('missing_amount'),
  };
  const reasons = [
    ...next.document.reviewReasons.filter((reason) => !isResolved[reason]),
    ...missingReasons.filter((reason) => !previousMissingReasons.includes(reason)),
  ];
  return [...new Set(reasons)];
}

/** Stores the user's change from `previous` to `edited`, with everything that derives from the rows. */
export function writeUserChange(
  services: DatabaseServices,
  writer: RecordWriter,
  previous: DocumentState,
  edited: DocumentState,
): void {
  const { document, fields } = edited;
  const hasCardNumber = fields.some((field) => field.key === 'card_number');
  const next: DocumentState = {
    fields,
    document: {
      ...document,
      ...reviseDescription(previous, edited),
      personName: revisePersonName(previous, edited),
      reviewReasons: reviseReviewReasons(previous, edited),
      sensitive: document.sensitive || isSensitiveCategory(document.category) || hasCardNumber,
    },
  };
  // The tombstone of a removed row keeps `valueEdited`, which stops analysis from restoring the row.
  for (const field of previous.fields) {
    if (!fields.some(({ id }) => id === field.id))
      writer.saveRecord('ExtractedField', { ...field, valueEdited: true });
  }
  writeDocumentState(writer, previous, next);
  writeSuggestedTasks(
    services,
    writer,
    previous,
    next,
    suggestTasks(getFacts(next), services.clock.getNow().date),
  );
}
