import type { StoredRecord } from './stored-record';
import type { Timestamp } from './time';
import type { Trilingual } from './trilingual';

export const CATEGORIES = [
  'bill',
  'receipt',
  'passport',
  'id_card',
  'driving_licence',
  'bank_card',
  'insurance',
  'contract',
  'letter',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** A document with the status `processing` is a draft: lists omit it and it does not sync. */
export const DOCUMENT_STATUSES = ['processing', 'needs_review', 'ready'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

export const DOCUMENT_SOURCES = ['camera', 'import', 'manual'] as const;
export type DocumentSource = (typeof DOCUMENT_SOURCES)[number];

export const ANALYSIS_ENGINES = ['standard', 'ai', 'manual'] as const;
export type AnalysisEngine = (typeof ANALYSIS_ENGINES)[number];

/** Reasons for review that concern no single field. */
export const DOCUMENT_REVIEW_REASONS = [
  'no_text',
  'processing_failed',
  'processing_interrupted',
  'unsupported_language',
  'unknown_category',
  'missing_date',
  'missing_amount',
] as const;
export type DocumentReviewReason = (typeof DOCUMENT_REVIEW_REASONS)[number];

export const MAX_TITLE_LENGTH = 120;
export const MAX_PAGE_COUNT = 20;

export interface Document extends StoredRecord {
  title: Trilingual;
  category: Category;
  /** The id of a document type of the analysis, such as `electricity_bill`. */
  subtype: string | null;
  summary: Trilingual;
  status: DocumentStatus;
  sensitive: boolean;
  source: DocumentSource;
  analysisEngine: AnalysisEngine;
  personName: string | null;
  /** True when the user set or cleared `personName`, so analysis must not overwrite it. */
  personNameEdited: boolean;
  /** True when the user chose `category`, so analysis must not overwrite it. */
  categoryEdited: boolean;
  archivedAt: Timestamp | null;
  reviewReasons: DocumentReviewReason[];
  createdAt: Timestamp;
}
