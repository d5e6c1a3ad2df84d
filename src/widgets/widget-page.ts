/** Filters and pages a snapshot at a given time. `targets/widget/WidgetPage.swift` does the same on iOS. */
import { DUE_SOON_DAY_COUNT } from '../domain/task-state';
import { MS_PER_DAY, type ZonedTime } from '../domain/time';
import { toEpochDay, toEpochSecond } from './epoch-time';
import { type SnapshotTask, WIDGET_FILTERS, type WidgetFilter, type WidgetSnapshot } from './widget-snapshot';

export const ROWS_PER_PAGE = { small: 1, medium: 3, large: 6 } as const;
export type WidgetSize = keyof typeof ROWS_PER_PAGE;

/** What the user chose on one widget. */
export interface WidgetSelection {
  filter: WidgetFilter;
  pageIndex: number;
}

export const DEFAULT_SELECTION: WidgetSelection = { filter: 'open', pageIndex: 0 };

export type RowStatus = 'late' | 'dueSoon' | 'upcoming' | 'undated' | 'completed';

export interface WidgetRow extends Pick<SnapshotTask, 'url' | 'title' | 'subtitle'> {
  detail: string;
  status: RowStatus;
}

export interface WidgetPage extends WidgetSelection {
  pageCount: number;
  countLabel: string;
  pageLabel: string;
  taskListUrl: string;
  rows: WidgetRow[];
}

const STATUSES_BY_FILTER: Record<WidgetFilter, RowStatus[]> = {
  open: ['late', 'dueSoon', 'upcoming', 'undated'],
  late: ['late'],
  upcoming: ['dueSoon', 'upcoming'],
  undated: ['undated'],
  completed: ['completed'],
};

export function getNextFilter(filter: WidgetFilter): WidgetFilter {
  return WIDGET_FILTERS[WIDGET_FILTERS.indexOf(filter) + 1] ?? WIDGET_FILTERS[0];
}

/** Both arguments have the same unit. */
function classifyTimeLeft(timeLeft: number, dueSoonDuration: number): RowStatus {
  if (timeLeft < 0) return 'late';
  return timeLeft <= dueSoonDuration ? 'dueSoon' : 'upcoming';
}

function getOpenTaskStatus({ dueEpochDay, dueEpochSecond }: SnapshotTask, now: ZonedTime): RowStatus {
  if (dueEpochDay !== null) return classifyTimeLeft(dueEpochDay - toEpochDay(now.date), DUE_SOON_DAY_COUNT);
  if (dueEpochSecond === null) return 'undated';
  return classifyTimeLeft(
    dueEpochSecond - toEpochSecond(now.timestamp),
    (DUE_SOON_DAY_COUNT * MS_PER_DAY) / 1000,
  );
}

function countTasksByFilter({ totals }: WidgetSnapshot, now: ZonedTime): Record<WidgetFilter, number> {
  const currentDay = toEpochDay(now.date);
  const currentSecond = toEpochSecond(now.timestamp);
  const datedCount = totals.lateCount + totals.dueEpochDays.length + totals.dueEpochSeconds.length;
  const upcomingCount =
    totals.dueEpochDays.filter((day) => day >= currentDay).length +
    totals.dueEpochSeconds.filter((second) => second >= currentSecond).length;
  return {
    open: datedCount + totals.undatedCount,
    late: datedCount - upcomingCount,
    upcoming: upcomingCount,
    undated: totals.undatedCount,
    completed: totals.completedCount,
  };
}

function createRow(
  { url, title, subtitle, dueLabel, lateLabel }: SnapshotTask,
  status: RowStatus,
): WidgetRow {
  return { url, title, subtitle, status, detail: status === 'late' ? lateLabel : dueLabel };
}

/** A `pageIndex` out of range gives the nearest page. Tasks that the snapshot omits share one last row. */
export function getWidgetPage(
  snapshot: WidgetSnapshot,
  size: WidgetSize,
  selection: WidgetSelection,
  now: ZonedTime,
): WidgetPage {
  const { filter } = selection;
  const formatInteger = (value: number) =>
    String(value).replace(/\d/g, (digit) => snapshot.digits.charAt(Number(digit)));
  const taskCount = countTasksByFilter(snapshot, now)[filter];
  const taskListUrl = snapshot.taskListUrlPrefix + filter;

  const rows = [
    ...snapshot.openTasks.map((task) => createRow(task, getOpenTaskStatus(task, now))),
    ...snapshot.completedTasks.map((task) => createRow(task, 'completed')),
  ].filter((row) => STATUSES_BY_FILTER[filter].includes(row.status));
  if (taskCount > rows.length) {
    const detail = formatInteger(taskCount - rows.length);
    rows.push({ url: taskListUrl, title: snapshot.labels.more, subtitle: null, detail, status: 'undated' });
  }

  const pageSize = ROWS_PER_PAGE[size];
  const pageCount = Math.max(1, Math.ceil(rows.length / pageSize));
  const pageIndex = Math.min(Math.max(0, selection.pageIndex), pageCount - 1);
  return {
    filter,
    pageIndex,
    pageCount,
    taskListUrl,
    countLabel: formatInteger(taskCount),
    pageLabel: formatInteger(pageIndex + 1) + snapshot.labels.pageSeparator + formatInteger(pageCount),
    rows: rows.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  };
}
