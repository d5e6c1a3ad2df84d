import type { DatabaseServices } from '../../database/database';
import { type DocumentContents } from '../../database/queries/document-contents';
import type { RecordWriter } from '../../database/write-records';
import { deriveId } from '../../domain/derive-id';
import type { AnalysisEngine } from '../../domain/document';
import type { DocumentAnalysis, FieldIdentity } from '../../domain/document-analysis';
import { EMPTY_FIELD, EMPTY_TASK } from '../../domain/records';
import { createTrilingual, mergeGeneratedText } from '../../domain/trilingual';

export function deriveFieldId(documentId: string, { key, qualifier }: FieldIdentity): string {
  return deriveId(documentId, 'field', key, qualifier);
}

/** Stores `analysis` of `contents.pages` in the transaction of `writer`. */
export function writeAnalysis(
  { clock }: DatabaseServices,
  writer: RecordWriter,
  { document, pages }: DocumentContents,
  analysis: DocumentAnalysis,
  analysisEngine: AnalysisEngine,
): void {
  const { fields, tasks, pages: redactedPages, title, summary, ...documentValues } = analysis;
  const { timestamp } = clock.getNow();
  writer.saveRecord('Document', {
    ...document,
    ...documentValues,
    analysisEngine,
    title: mergeGeneratedText(document.title, title),
    summary: mergeGeneratedText(document.summary, summary),
  });
  pages.forEach((page, pageIndex) =>
    writer.saveRecord('PageImage', { ...page, ...redactedPages[pageIndex] }),
  );
  fields.forEach(({ pageIndex, label, value, ...field }, order) => {
    writer.saveRecord('ExtractedField', {
      ...EMPTY_FIELD,
      ...field,
      id: deriveFieldId(document.id, field),
      documentId: document.id,
      order,
      label: createTrilingual(label),
      value: createTrilingual(value),
      sourcePageId: pageIndex === null ? null : (pages[pageIndex]?.id ?? null),
    });
  });
  for (const { action, sourceField, ...task } of tasks) {
    writer.saveRecord('Task', {
      ...EMPTY_TASK,
      ...task,
      id: deriveId(document.id, 'task', action),
      documentId: document.id,
      title: createTrilingual(task.title),
      suggested: true,
      sourceFieldId: sourceField && deriveFieldId(document.id, sourceField),
      scheduleUpdatedAt: timestamp,
      createdAt: timestamp,
    });
  }
}
