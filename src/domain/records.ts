import type { Document } from './document';
import type { ExtractedField } from './extracted-field';
import type { PageImage } from './page-image';
import { DEFAULT_REMIND_OFFSET_MIN, type Task } from './task';
import { EMPTY_TRILINGUAL } from './trilingual';

export interface RecordByType {
  Document: Document;
  PageImage: PageImage;
  ExtractedField: ExtractedField;
  Task: Task;
}

export type RecordType = keyof RecordByType;

/** Parents precede their children. */
export const RECORD_TYPES = [
  'Document',
  'PageImage',
  'ExtractedField',
  'Task',
] as const satisfies RecordType[];

// The records below have no content. They are the base of a new record and the whole of a tombstone.

export const EMPTY_DOCUMENT: Omit<Document, 'id'> = {
  title: EMPTY_TRILINGUAL,
  category: 'other',
  subtype: null,
  summary: EMPTY_TRILINGUAL,
  status: 'ready',
  sensitive: false,
  source: 'manual',
  analysisEngine: 'manual',
  personName: null,
  personNameEdited: false,
  categoryEdited: false,
  archivedAt: null,
  reviewReasons: [],
  createdAt: 0,
  updatedAt: 0,
  deleted: false,
};

export const EMPTY_PAGE_IMAGE: Omit<PageImage, 'id' | 'documentId'> = {
  order: 0,
  fileName: '',
  width: 0,
  height: 0,
  rawText: '',
  lines: [],
  updatedAt: 0,
  deleted: false,
};

export const EMPTY_FIELD: Omit<ExtractedField, 'id' | 'documentId'> = {
  key: 'custom',
  qualifier: null,
  label: EMPTY_TRILINGUAL,
  value: EMPTY_TRILINGUAL,
  verbatim: false,
  untranslatedLanguages: [],
  dateValue: null,
  sourceCalendar: null,
  alternativeDates: [],
  amountMinor: null,
  currency: null,
  valueEdited: false,
  isCustom: false,
  masked: false,
  order: 0,
  printedText: null,
  sourcePageId: null,
  boundingBox: null,
  reviewReasons: [],
  updatedAt: 0,
  deleted: false,
};

export const EMPTY_TASK: Omit<Task, 'id'> = {
  documentId: null,
  title: EMPTY_TRILINGUAL,
  note: null,
  dueAt: null,
  dueDate: null,
  deadlineEdited: false,
  remindOffsetMin: DEFAULT_REMIND_OFFSET_MIN,
  earlyReminderOffsetsMin: [],
  scheduleUpdatedAt: 0,
  snoozedUntil: null,
  repeatRule: null,
  suggested: false,
  sourceFieldId: null,
  completedAt: null,
  createdAt: 0,
  updatedAt: 0,
  deleted: false,
};

const REMOVE_CONTENT: { [Type in RecordType]: (record: RecordByType[Type]) => RecordByType[Type] } = {
  Document: ({ id }) => ({ ...EMPTY_DOCUMENT, id }),
  PageImage: ({ id, documentId }) => ({ ...EMPTY_PAGE_IMAGE, id, documentId }),
  // `valueEdited` records that the user removed the row, so that analysis does not restore it.
  ExtractedField: ({ id, documentId, key, qualifier, valueEdited }) => ({
    ...EMPTY_FIELD,
    id,
    documentId,
    key,
    qualifier,
    valueEdited,
  }),
  Task: ({ id }) => ({ ...EMPTY_TASK, id }),
};

/** Returns `record` deleted and without content, with its `updatedAt` unchanged. */
export function createTombstone<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
): RecordByType[Type] {
  return { ...REMOVE_CONTENT[type](record), updatedAt: record.updatedAt, deleted: true };
}

/** Returns the id of the document that `record` is or belongs to. */
export function getDocumentId(record: RecordByType[RecordType]): string | null {
  return 'documentId' in record ? record.documentId : record.id;
}
