import type { Category, DocumentReviewReason } from './document';
import type { ExtractedField } from './extracted-field';
import type { RecognizedPage } from './recognized-line';
import type { StoredRecord } from './stored-record';
import type { IsoDate } from './time';
import type { LocalizedText } from './trilingual';

export const PROCESSING_STAGES = ['recognize', 'classify', 'extract', 'translate', 'suggest_tasks'] as const;
export type ProcessingStage = (typeof PROCESSING_STAGES)[number];

/** Identifies a field within its document. */
export type FieldIdentity = Pick<ExtractedField, 'key' | 'qualifier'>;

type StorageColumn =
  keyof StoredRecord | 'documentId' | 'sourcePageId' | 'order' | 'valueEdited' | 'isCustom';

export interface AnalyzedField extends Omit<ExtractedField, StorageColumn | 'label' | 'value'> {
  label: LocalizedText;
  value: LocalizedText;
  pageIndex: number | null;
}

export interface SuggestedTask {
  /** Such as `pay` or `renew`. Unique within a document and stable across analyses. */
  action: string;
  title: LocalizedText;
  dueDate: IsoDate | null;
  earlyReminderOffsetsMin: number[];
  sourceField: FieldIdentity | null;
}

export interface RedactedPage extends RecognizedPage {
  rawText: string;
}

/** The result of analyzing the pages of one document. */
export interface DocumentAnalysis {
  category: Category;
  subtype: string | null;
  title: LocalizedText;
  summary: LocalizedText;
  sensitive: boolean;
  personName: string | null;
  status: 'ready' | 'needs_review';
  reviewReasons: DocumentReviewReason[];
  /** In display order. */
  fields: AnalyzedField[];
  tasks: SuggestedTask[];
  pages: RedactedPage[];
}
