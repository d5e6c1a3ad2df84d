/** The format of a record outside the device: in the cloud and in a backup file. */
import { z } from 'zod';

import {
  ANALYSIS_ENGINES,
  CATEGORIES,
  DOCUMENT_REVIEW_REASONS,
  DOCUMENT_SOURCES,
  DOCUMENT_STATUSES,
} from '../../domain/document';
import { FIELD_KEYS, FIELD_REVIEW_REASONS } from '../../domain/extracted-field';
import { LANGUAGES, mapLanguages } from '../../domain/language';
import type { RecordByType, RecordType } from '../../domain/records';
import { REPEAT_INTERVALS_MONTHS } from '../../domain/task';
import { CALENDARS } from '../../domain/time';

/** Increase it with every new property or enum value: an older app would drop the former and reject the latter. */
export const RECORD_FORMAT_VERSION = 1;

/** The range of `Date`. */
const MAX_TIMESTAMP = 8.64e15;

/** An id is part of a CloudKit record name, which must be ASCII. */
const id = z.string().regex(/^[\w-]{1,100}$/);
/** A file name is joined to the image directory, so it must not hold a path. */
const fileName = z.string().regex(/^[\w-]{1,100}\.jpg$/);
const timestamp = z.int().min(-MAX_TIMESTAMP).max(MAX_TIMESTAMP);
const isoDate = z.iso.date();
const calendar = z.enum(CALENDARS);
const boundingBox = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
const trilingual = z.object({
  ...mapLanguages(() => z.string().nullable()),
  userEdited: z.object(mapLanguages(() => z.boolean())),
});
const storedRecord = z.object({ id, updatedAt: timestamp, deleted: z.boolean() });

const documentSchema = storedRecord.extend({
  title: trilingual,
  category: z.enum(CATEGORIES),
  subtype: z.string().nullable(),
  summary: trilingual,
  status: z.enum(DOCUMENT_STATUSES).exclude(['processing']),
  sensitive: z.boolean(),
  source: z.enum(DOCUMENT_SOURCES),
  analysisEngine: z.enum(ANALYSIS_ENGINES),
  personName: z.string().nullable(),
  personNameEdited: z.boolean(),
  categoryEdited: z.boolean(),
  archivedAt: timestamp.nullable(),
  reviewReasons: z.array(z.enum(DOCUMENT_REVIEW_REASONS)),
  createdAt: timestamp,
});

const pageImageSchema = storedRecord
  .extend({
    documentId: id,
    order: z.int(),
    fileName: fileName.or(z.literal('')),
    width: z.number().nonnegative(),
    height: z.number().nonnegative(),
    rawText: z.string(),
    lines: z.array(
      z.object({
        text: z.string(),
        confidence: z.number(),
        boundingBox,
        hasUnverifiedDigits: z.boolean().optional(),
      }),
    ),
  })
  .refine((page) => page.deleted || page.fileName !== '', 'fileName must be set unless deleted is true');

const extractedFieldSchema = storedRecord.extend({
  documentId: id,
  key: z.enum(FIELD_KEYS),
  qualifier: z.string().nullable(),
  label: trilingual,
  value: trilingual,
  verbatim: z.boolean(),
  untranslatedLanguages: z.array(z.enum(LANGUAGES)),
  dateValue: isoDate.nullable(),
  sourceCalendar: calendar.nullable(),
  alternativeDates: z.array(z.object({ date: isoDate, calendar })),
  amountMinor: z.int().nullable(),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
  valueEdited: z.boolean(),
  isCustom: z.boolean(),
  masked: z.boolean(),
  order: z.int(),
  printedText: z.string().nullable(),
  sourcePageId: id.nullable(),
  boundingBox: boundingBox.nullable(),
  reviewReasons: z.array(z.enum(FIELD_REVIEW_REASONS)),
});

const taskSchema = storedRecord
  .extend({
    documentId: id.nullable(),
    title: trilingual,
    note: z.string().nullable(),
    dueAt: timestamp.nullable(),
    dueDate: isoDate.nullable(),
    deadlineEdited: z.boolean(),
    remindOffsetMin: z.int32().nonnegative(),
    earlyReminderOffsetsMin: z.array(z.int32().nonnegative()),
    scheduleUpdatedAt: timestamp,
    snoozedUntil: timestamp.nullable(),
    repeatRule: z
      .object({
        seriesId: id,
        intervalMonths: z.literal(REPEAT_INTERVALS_MONTHS),
        calendar,
        anchorDate: isoDate,
      })
      .nullable(),
    suggested: z.boolean(),
    sourceFieldId: id.nullable(),
    completedAt: timestamp.nullable(),
    createdAt: timestamp,
  })
  .refine(
    (task) => task.dueAt === null || task.dueDate === null,
    'At most one of dueAt and dueDate may be set',
  );

export const RECORD_SCHEMAS: { [Type in RecordType]: z.ZodType<RecordByType[Type]> } = {
  Document: documentSchema,
  PageImage: pageImageSchema,
  ExtractedField: extractedFieldSchema,
  Task: taskSchema,
};
