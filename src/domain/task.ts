import { deriveSuggestedTaskId } from './derive-record-ids';
import type { StoredRecord } from './stored-record';
import { type Calendar, type IsoDate, MINUTES_PER_DAY, type Timestamp } from './time';
import type { Trilingual } from './trilingual';

export const DEFAULT_REMIND_OFFSET_MIN = MINUTES_PER_DAY;

export const REPEAT_INTERVALS_MONTHS = [1, 3, 6, 12] as const;
export type RepeatIntervalMonths = (typeof REPEAT_INTERVALS_MONTHS)[number];

export interface RepeatRule {
  /** Shared by all occurrences. The id of each later occurrence derives from it. */
  seriesId: string;
  intervalMonths: RepeatIntervalMonths;
  calendar: Calendar;
  /** Occurrences step from this date, so a short month does not shift the later ones. */
  anchorDate: IsoDate;
}

export interface Task extends StoredRecord {
  documentId: string | null;
  title: Trilingual;
  note: string | null;
  /** The deadline of a timed task. At most one of `dueAt` and `dueDate` is set. */
  dueAt: Timestamp | null;
  /** The date of an all-day task. */
  dueDate: IsoDate | null;
  /** True when the user changed the date, so it no longer follows the source field. A time of day does not count. */
  deadlineEdited: boolean;
  remindOffsetMin: number;
  earlyReminderOffsetsMin: number[];
  /** The time of the last change of the deadline or the offsets. */
  scheduleUpdatedAt: Timestamp;
  snoozedUntil: Timestamp | null;
  repeatRule: RepeatRule | null;
  suggested: boolean;
  sourceFieldId: string | null;
  completedAt: Timestamp | null;
  createdAt: Timestamp;
}

/** The values that determine when a task's reminders fire. */
export type TaskSchedule = Pick<
  Task,
  | 'id'
  | 'dueAt'
  | 'dueDate'
  | 'remindOffsetMin'
  | 'earlyReminderOffsetsMin'
  | 'scheduleUpdatedAt'
  | 'snoozedUntil'
  | 'repeatRule'
>;

/** The actions of the suggested tasks that end with a new document. */
const RENEWAL_ACTIONS = ['renew', 'renew_insurance'];

export function isRenewalTask({ id, documentId }: Pick<Task, 'id' | 'documentId'>): boolean {
  return (
    documentId !== null && RENEWAL_ACTIONS.some((action) => id === deriveSuggestedTaskId(documentId, action))
  );
}
