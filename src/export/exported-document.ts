/** Every export format is built from `ExportedDocument`, so that masking and review marks are decided once. */
import type { DocumentContents } from '../database/queries/document-contents';
import { formatMaskedCardNumber, maskCardNumbers } from '../domain/card-number';
import { extractDigits } from '../domain/digits';
import type { Category } from '../domain/document';
import type { ExtractedField, FieldKey } from '../domain/extracted-field';
import { mapLanguages } from '../domain/language';
import { toDecimalString } from '../domain/money';
import { needsReview } from '../domain/needs-review';
import type { RepeatRule, Task } from '../domain/task';
import type { Calendar, IsoDate, Timestamp } from '../domain/time';
import { getText, type LocalizedText, type Trilingual } from '../domain/trilingual';

/** `2027-01-09T08:00:00.000Z` */
type IsoDateTime = string;

export interface ExportedField {
  key: FieldKey;
  qualifier: string | null;
  label: LocalizedText;
  value: LocalizedText;
  date: IsoDate | null;
  printedCalendar: Calendar | null;
  /** A decimal string in major units. */
  amount: string | null;
  currency: string | null;
  unconfirmed: boolean;
}

export interface ExportedTask {
  title: LocalizedText;
  note: string | null;
  dueDate: IsoDate | null;
  dueAt: IsoDateTime | null;
  repeat: Pick<RepeatRule, 'intervalMonths' | 'calendar'> | null;
  completedAt: IsoDateTime | null;
  /** True when the deadline follows an unconfirmed field. */
  unconfirmed: boolean;
}

/** Also the JSON format of docs/export.md. */
export interface ExportedDocument {
  id: string;
  category: Category;
  subtype: string | null;
  title: LocalizedText;
  summary: LocalizedText;
  personName: string | null;
  needsReview: boolean;
  createdAt: IsoDateTime;
  archivedAt: IsoDateTime | null;
  fields: ExportedField[];
  tasks: ExportedTask[];
  pages: { text: string }[];
}

function toOptionalDateTime(timestamp: Timestamp | null): IsoDateTime | null {
  return timestamp === null ? null : new Date(timestamp).toISOString();
}

function toMaskedText(text: Trilingual): LocalizedText {
  return mapLanguages((language) => maskCardNumbers(getText(text, language)));
}

function maskFieldValue({ key, printedText }: ExtractedField, value: string): string {
  if (key === 'card_number') return formatMaskedCardNumber(value);
  // Analysis reads from redacted text, so a number that it kept, such as a cheque identifier, is not a card.
  const isReadByAnalysis = printedText !== null && extractDigits(printedText) === extractDigits(value);
  return isReadByAnalysis ? value : maskCardNumbers(value);
}

function isUnconfirmed(field: ExtractedField): boolean {
  return field.reviewReasons.length > 0;
}

function toExportedField(field: ExtractedField): ExportedField {
  return {
    key: field.key,
    qualifier: field.qualifier,
    label: toMaskedText(field.label),
    value: mapLanguages((language) => maskFieldValue(field, getText(field.value, language))),
    date: field.dateValue,
    printedCalendar: field.sourceCalendar,
    amount: field.amountMinor === null ? null : toDecimalString(field.amountMinor, field.currency),
    currency: field.currency,
    unconfirmed: isUnconfirmed(field),
  };
}

function toExportedTask(task: Task, fields: readonly ExtractedField[]): ExportedTask {
  const { repeatRule } = task;
  const hasUnconfirmedSource = fields.some(
    (field) => field.id === task.sourceFieldId && isUnconfirmed(field),
  );
  return {
    title: toMaskedText(task.title),
    note: task.note && maskCardNumbers(task.note),
    dueDate: task.dueDate,
    dueAt: toOptionalDateTime(task.dueAt),
    repeat: repeatRule && { intervalMonths: repeatRule.intervalMonths, calendar: repeatRule.calendar },
    completedAt: toOptionalDateTime(task.completedAt),
    unconfirmed: hasUnconfirmedSource && !task.deadlineEdited,
  };
}

export function toExportedDocument({ document, fields, tasks, pages }: DocumentContents): ExportedDocument {
  return {
    id: document.id,
    category: document.category,
    subtype: document.subtype,
    title: toMaskedText(document.title),
    summary: toMaskedText(document.summary),
    personName: document.personName && maskCardNumbers(document.personName),
    needsReview: needsReview(document, fields),
    createdAt: new Date(document.createdAt).toISOString(),
    archivedAt: toOptionalDateTime(document.archivedAt),
    fields: fields.map(toExportedField),
    tasks: tasks.map((task) => toExportedTask(task, fields)),
    pages: pages.map((page) => ({ text: page.rawText })),
  };
}
