import type { Language } from '../../domain/language';

export interface ExportRequest {
  documentIds: readonly string[];
  format: 'pdf' | 'json';
  /** The language of the PDF and of the file name. JSON holds all languages. */
  language: Language;
  includesCardImages: boolean;
}

export interface ExportJob extends ExportRequest {
  /**
   * Reports `completedCount` documents, where a fraction is part of one, and lets the UI run.
   * Rejects once the export is cancelled.
   */
  reportProgress(completedCount: number): Promise<void>;
}
