import type { Language } from '../domain/language';
import type { Locale } from '../domain/settings';
import { toZonedTime, type ZonedTime } from '../domain/time';
import { formatDate, formatTime } from '../i18n/format-date';
import { formatEquivalentDates } from '../i18n/format-equivalent-dates';
import { joinDetails } from '../i18n/join-details';
import { getTranslator } from '../i18n/translator';
import type { ExportedDocument, ExportedField, ExportedTask } from './exported-document';

export interface ReportRow {
  label: string;
  value: string;
  /** A date in other calendars, or a task's note. Can be empty. */
  note: string;
  isUnconfirmed: boolean;
}

export interface ReportSection {
  title: string;
  rows: ReportRow[];
}

/** The wording of one document in one language, shared by the PDF and the text. */
export interface DocumentReport {
  language: Language;
  title: string;
  subtitle: string;
  summary: string;
  reviewNotice: string | null;
  sections: ReportSection[];
  origin: string;
}

function toFieldRow(
  { label, value, date, printedCalendar, unconfirmed }: ExportedField,
  locale: Locale,
): ReportRow {
  return {
    label: label[locale.language],
    value: date === null ? value[locale.language] : formatDate(date, locale),
    note: date === null ? '' : formatEquivalentDates(date, printedCalendar, locale),
    isUnconfirmed: unconfirmed,
  };
}

function formatDeadline({ dueDate, dueAt }: ExportedTask, locale: Locale, timeZone: string): string | null {
  if (dueAt === null) return dueDate && formatDate(dueDate, locale);
  const dueTime = toZonedTime(Date.parse(dueAt), timeZone);
  return joinDetails(
    [formatDate(dueTime.date, locale), formatTime(dueTime, locale.language)],
    locale.language,
  );
}

function toTaskRow(task: ExportedTask, locale: Locale, timeZone: string): ReportRow {
  const t = getTranslator(locale.language);
  const details = [formatDeadline(task, locale, timeZone), task.completedAt && t('export.report.completed')];
  return {
    label: task.title[locale.language],
    value: joinDetails(details, locale.language) || t('export.report.noDueDate'),
    note: task.note ?? '',
    isUnconfirmed: task.unconfirmed,
  };
}

export function buildDocumentReport(
  exported: ExportedDocument,
  locale: Locale,
  now: ZonedTime,
): DocumentReport {
  const { language } = locale;
  const t = getTranslator(language);
  const fieldRows = exported.fields
    .map((field) => toFieldRow(field, locale))
    .filter((row) => row.value !== '');
  const taskRows = exported.tasks.map((task) => toTaskRow(task, locale, now.timeZone));
  return {
    language,
    title: exported.title[language],
    subtitle: joinDetails([t(`common.categories.${exported.category}`), exported.personName], language),
    summary: exported.summary[language],
    reviewNotice: exported.needsReview ? t('export.report.reviewNotice') : null,
    sections: [
      { title: t('export.report.details'), rows: fieldRows },
      { title: t('export.report.tasks'), rows: taskRows },
    ].filter((section) => section.rows.length > 0),
    origin: t('export.report.origin', { appName: t('common.appName'), date: formatDate(now.date, locale) }),
  };
}
