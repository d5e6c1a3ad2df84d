/** The JSON that the app writes and the widgets read. `targets/widget/WidgetSnapshot.swift` declares the same fields. */
import { z } from 'zod';

export const SNAPSHOT_VERSION = 1;

export const WIDGET_FILTERS = ['open', 'late', 'upcoming', 'undated', 'completed'] as const;
export type WidgetFilter = (typeof WIDGET_FILTERS)[number];

const taskSchema = z.object({
  url: z.string(),
  title: z.string(),
  /** The owner or the kind of the task's document. */
  subtitle: z.string().nullable(),
  dueLabel: z.string(),
  /** Replaces `dueLabel` once the deadline has passed. */
  lateLabel: z.string(),
  /** For an all-day task, in days since 1970-01-01. It is late when that day has ended in the device's time zone. */
  dueEpochDay: z.int().nullable(),
  /** For a timed task. */
  dueEpochSecond: z.int().nullable(),
});

const labelsSchema = z.object({
  filters: z.record(z.enum(WIDGET_FILTERS), z.string()),
  pageSeparator: z.string(),
  empty: z.string(),
  more: z.string(),
  changeFilter: z.string(),
  previousPage: z.string(),
  nextPage: z.string(),
});

/** Covers every task, including those that the lists omit. */
const totalsSchema = z.object({
  lateCount: z.int(),
  undatedCount: z.int(),
  completedCount: z.int(),
  /** The deadlines of the tasks that were upcoming when the snapshot was written. */
  dueEpochDays: z.array(z.int()),
  dueEpochSeconds: z.array(z.int()),
});

const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  isRightToLeft: z.boolean(),
  /** The digits from 0 to 9 in the app language. */
  digits: z.string().length(10),
  /** The name of a filter is appended to it. */
  taskListUrlPrefix: z.string(),
  labels: labelsSchema,
  totals: totalsSchema,
  /** By deadline, with the undated last. */
  openTasks: z.array(taskSchema),
  completedTasks: z.array(taskSchema),
});

export type SnapshotTask = z.infer<typeof taskSchema>;
export type WidgetSnapshot = z.infer<typeof snapshotSchema>;

/** Returns null when `json` is missing, malformed or of another version. */
export function parseSnapshot(json: string | null): WidgetSnapshot | null {
  try {
    return snapshotSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}
