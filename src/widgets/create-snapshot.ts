import type { Database } from '../database/database';
import { countTasks, listTasks, type TaskListItem } from '../database/queries/task-lists';
import { listUpcomingDeadlines } from '../database/queries/upcoming-deadlines';
import { getDirection, type Language } from '../domain/language';
import { maskIdentifiers } from '../domain/mask-identifiers';
import type { Locale } from '../domain/settings';
import type { TaskState } from '../domain/task-state';
import { toZonedTime, type ZonedTime } from '../domain/time';
import { getText } from '../domain/trilingual';
import { isolateGroupedNumbers } from '../i18n/bidi';
import { formatShortDate, formatTime } from '../i18n/format-date';
import { localizeDigits } from '../i18n/format-number';
import { joinDetails } from '../i18n/join-details';
import { nameDocument } from '../i18n/name-document';
import { getTranslator, type Translate } from '../i18n/translator';
import { toEpochDay, toEpochSecond } from './epoch-time';
import { SNAPSHOT_VERSION, type SnapshotTask, type WidgetSnapshot } from './widget-snapshot';

const APP_URL_PREFIX = 'documentreminder://';
// These limits bound the snapshot's size and the time to write it. Each count is a whole number of pages.
const MAX_TASK_COUNTS: Record<TaskState, number> = { late: 12, upcoming: 24, undated: 12, completed: 12 };
const MAX_TEXT_LENGTH = 64;

function sanitizeText(text: string): string {
  const maskedText = maskIdentifiers(text);
  if (maskedText.length <= MAX_TEXT_LENGTH) return isolateGroupedNumbers(maskedText);
  // Half of a surrogate pair would make the whole snapshot invalid for Swift's JSON decoder.
  const truncatedText = maskedText.slice(0, MAX_TEXT_LENGTH).replace(/\p{Surrogate}/gu, '');
  return isolateGroupedNumbers(`${truncatedText}…`);
}

function getTaskUrl({ id, documentId }: TaskListItem): string {
  return `${APP_URL_PREFIX}${documentId === null ? 'task' : 'document'}/${encodeURIComponent(documentId ?? id)}`;
}

/** Names whose document it is. Bills differ by their kind rather than by their owner. */
function formatSubtitle(task: TaskListItem, language: Language): string | null {
  const { kind, owner } = nameDocument(task.documentTitle, task.personName, language);
  const subtitle = task.amountMinor === null ? (owner ?? kind) : kind;
  return subtitle && sanitizeText(subtitle);
}

function formatDeadlineLabels(
  task: TaskListItem,
  locale: Locale,
  now: ZonedTime,
): Pick<SnapshotTask, 'dueLabel' | 'lateLabel'> {
  const { language } = locale;
  const t = getTranslator(language);
  const dueTime = task.dueAt === null ? null : toZonedTime(task.dueAt, now.timeZone);
  const dueDate = dueTime?.date ?? task.dueDate;
  const date = dueDate && formatShortDate(dueDate, locale, now.date);
  if (date === null || task.isDateUnconfirmed) {
    const label = date === null ? t('widgets.noDate') : t('tasks.row.unconfirmedDate', { date });
    return { dueLabel: label, lateLabel: label };
  }
  return {
    dueLabel: joinDetails([date, dueTime && formatTime(dueTime, language)], language),
    lateLabel: joinDetails([t('tasks.row.late'), date], language),
  };
}

function createLabels(t: Translate): WidgetSnapshot['labels'] {
  return {
    filters: {
      open: t('tasks.filters.open'),
      late: t('tasks.filters.late'),
      upcoming: t('tasks.filters.upcoming'),
      undated: t('tasks.filters.undated'),
      completed: t('tasks.filters.completed'),
    },
    pageSeparator: t('widgets.pageSeparator'),
    empty: t('widgets.empty'),
    more: t('widgets.more'),
    changeFilter: t('widgets.changeFilter'),
    previousPage: t('widgets.previousPage'),
    nextPage: t('widgets.nextPage'),
  };
}

export function createSnapshot(database: Database, locale: Locale, now: ZonedTime): WidgetSnapshot {
  const { language } = locale;
  const t = getTranslator(language);
  const counts = countTasks(database, now);

  function toSnapshotTask(task: TaskListItem): SnapshotTask {
    return {
      url: getTaskUrl(task),
      title: sanitizeText(getText(task.title, language)),
      subtitle: formatSubtitle(task, language),
      ...formatDeadlineLabels(task, locale, now),
      dueEpochDay: task.dueDate === null ? null : toEpochDay(task.dueDate),
      dueEpochSecond: task.dueAt === null ? null : toEpochSecond(task.dueAt),
    };
  }
  const listSnapshotTasks = (state: TaskState) =>
    listTasks(database, state, now, MAX_TASK_COUNTS[state]).map(toSnapshotTask);

  return {
    version: SNAPSHOT_VERSION,
    isRightToLeft: getDirection(language) === 'rtl',
    digits: localizeDigits('0123456789', language),
    taskListUrlPrefix: `${APP_URL_PREFIX}tasks?filter=`,
    labels: createLabels(t),
    totals: {
      lateCount: counts.late,
      undatedCount: counts.undated,
      completedCount: counts.completed,
      ...listUpcomingDeadlines(database, now),
    },
    openTasks: [
      ...listSnapshotTasks('late'),
      ...listSnapshotTasks('upcoming'),
      ...listSnapshotTasks('undated'),
    ],
    completedTasks: listSnapshotTasks('completed'),
  };
}
