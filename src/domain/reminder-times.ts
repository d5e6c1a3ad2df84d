import type { Task, TaskSchedule } from './task';
import { iterateOccurrences } from './task-occurrences';
import { getDeadline, type TaskDeadline } from './task-state';
import {
  addDays,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  type TimeOfDay,
  type Timestamp,
  toTimestamp,
  type ZonedTime,
} from './time';

/** The reminders of an all-day task count back from this local time. */
export const ALL_DAY_REMINDER_TIME: TimeOfDay = { hour: 9, minute: 0 };

const MS_PER_HOUR = 60 * MS_PER_MINUTE;

export interface Reminder {
  /** The notification id. It starts with the id of `task` and is the same in every time zone. */
  id: string;
  /** The task `storedTaskId`, or one of its later occurrences. */
  task: TaskSchedule;
  storedTaskId: string;
  triggerAt: Timestamp;
}

/** Returns the instant `offsetMin` before the due time. An all-day task keeps its local time across daylight saving. */
function getTriggerTime(
  { dueAt, dueDate }: TaskDeadline,
  offsetMin: number,
  timeZone: string,
): Timestamp | null {
  if (dueDate === null) return dueAt === null ? null : dueAt - offsetMin * MS_PER_MINUTE;
  const date = addDays(dueDate, -Math.floor(offsetMin / MINUTES_PER_DAY));
  return toTimestamp(date, ALL_DAY_REMINDER_TIME, timeZone) - (offsetMin % MINUTES_PER_DAY) * MS_PER_MINUTE;
}

/** Returns the one trigger of a task whose reminders had all passed when its schedule was set. */
function getFallbackTriggerTime(task: TaskSchedule, timeZone: string): Timestamp | null {
  const dueTime = getTriggerTime(task, 0, timeZone);
  if (dueTime === null || dueTime > task.scheduleUpdatedAt) return dueTime;
  const oneHourLater = task.scheduleUpdatedAt + MS_PER_HOUR;
  const deadline = getDeadline(task, timeZone);
  return deadline !== null && oneHourLater < deadline ? oneHourLater : null;
}

/** Returns the past and future reminders of the single occurrence `task`. */
function listOccurrenceReminders(task: TaskSchedule, storedTaskId: string, timeZone: string): Reminder[] {
  const reminders: Reminder[] = [];
  function addReminder(name: string, triggerAt: Timestamp | null): void {
    if (triggerAt === null) return;
    reminders.push({
      id: `${task.id}_${task.dueDate ?? task.dueAt ?? 'undated'}_${name}`,
      task,
      storedTaskId,
      triggerAt,
    });
  }

  for (const offsetMin of new Set([...task.earlyReminderOffsetsMin, task.remindOffsetMin])) {
    addReminder(`offset-${offsetMin}`, getTriggerTime(task, offsetMin, timeZone));
  }
  if (reminders.every(({ triggerAt }) => triggerAt <= task.scheduleUpdatedAt)) {
    addReminder('fallback', getFallbackTriggerTime(task, timeZone));
  }
  if (reminders.every(({ triggerAt }) => triggerAt !== task.snoozedUntil)) {
    addReminder('snooze', task.snoozedUntil);
  }
  return reminders;
}

interface ReminderSelection {
  timeZone: string;
  limit: number;
  isEligible: (reminder: Reminder) => boolean;
}

/** Returns the `limit` earliest of the sorted `selected` and the eligible reminders of every occurrence of `task`. */
export function mergeEarliestReminders(
  selected: readonly Reminder[],
  task: TaskSchedule,
  { timeZone, limit, isEligible }: ReminderSelection,
): readonly Reminder[] {
  let earliest = selected;
  for (const occurrence of iterateOccurrences(task, timeZone)) {
    const reminders = listOccurrenceReminders(occurrence, task.id, timeZone);
    const cutoffTime = earliest[limit - 1]?.triggerAt ?? Infinity;
    if (reminders.every(({ triggerAt }) => triggerAt > cutoffTime)) break;
    // After a sync conflict, two open occurrences of one series yield the same later reminders.
    const additions = reminders.filter(
      (reminder) =>
        reminder.triggerAt <= cutoffTime &&
        isEligible(reminder) &&
        !earliest.some(({ id }) => id === reminder.id),
    );
    if (additions.length > 0) earliest = [...earliest, ...additions].sort(compareReminders).slice(0, limit);
  }
  return earliest;
}

function compareReminders(left: Reminder, right: Reminder): number {
  return left.triggerAt - right.triggerAt || (left.id < right.id ? -1 : 1);
}

/** Returns when the next reminder of `task` fires, or null when none will. */
export function findNextReminderTime(task: Task, now: ZonedTime): Timestamp | null {
  if (task.completedAt !== null) return null;
  const isEligible = ({ triggerAt }: Reminder) => triggerAt > now.timestamp;
  return (
    mergeEarliestReminders([], task, { timeZone: now.timeZone, limit: 1, isEligible })[0]?.triggerAt ?? null
  );
}

/** Returns when a snooze at `now` ends: the next morning, or within an hour when `task` is due before then. */
export function getSnoozeEndTime(task: TaskDeadline, now: ZonedTime): Timestamp {
  const morningDate = now.hour < ALL_DAY_REMINDER_TIME.hour ? now.date : addDays(now.date, 1);
  const nextMorning = toTimestamp(morningDate, ALL_DAY_REMINDER_TIME, now.timeZone);
  const deadline = getDeadline(task, now.timeZone);
  const isDueFirst = deadline !== null && deadline > now.timestamp && deadline <= nextMorning;
  return isDueFirst ? Math.min(now.timestamp + MS_PER_HOUR, deadline) : nextMorning;
}
