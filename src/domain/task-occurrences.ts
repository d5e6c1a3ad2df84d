import { addMonths } from './calendars';
import { deriveId } from './derive-id';
import type { RepeatRule, TaskSchedule } from './task';
import { addDays, countDaysBetween, type IsoDate, toTimestamp, toZonedTime } from './time';

const MAX_DAYS_PER_MONTH = 31;
/** The local date of a timed occurrence differs from its rule's date by at most this in another time zone. */
const TIME_ZONE_TOLERANCE_DAYS = 2;

/** Returns the first date of `rule` after `date`, or null beyond the calendar's supported years. */
function findNextDate({ anchorDate, intervalMonths, calendar }: RepeatRule, date: IsoDate): IsoDate | null {
  const minStepCount = Math.floor(countDaysBetween(anchorDate, date) / (intervalMonths * MAX_DAYS_PER_MONTH));
  for (let stepCount = Math.max(minStepCount, 1); ; stepCount++) {
    const nextDate = addMonths(anchorDate, stepCount * intervalMonths, calendar);
    if (nextDate === null || nextDate > date) return nextDate;
  }
}

/** Returns the open occurrence that follows `task`, or null when none does. Its id is the same on every device. */
export function buildNextOccurrence<Occurrence extends TaskSchedule>(
  task: Occurrence,
  timeZone: string,
): Occurrence | null {
  if (!task.repeatRule) return null;
  const dueTime = task.dueAt === null ? null : toZonedTime(task.dueAt, timeZone);
  const date = dueTime ? addDays(dueTime.date, TIME_ZONE_TOLERANCE_DAYS) : task.dueDate;
  const nextDate = date === null ? null : findNextDate(task.repeatRule, date);
  if (nextDate === null) return null;
  return {
    ...task,
    id: deriveId(task.repeatRule.seriesId, 'occurrence', nextDate),
    dueDate: dueTime ? null : nextDate,
    dueAt: dueTime && toTimestamp(nextDate, dueTime, timeZone),
    // The document's date and amount describe only the first occurrence.
    suggested: false,
    sourceFieldId: null,
    snoozedUntil: null,
    completedAt: null,
  };
}

/** Yields `task` and then each later occurrence of its repeat rule. */
export function* iterateOccurrences<Occurrence extends TaskSchedule>(
  task: Occurrence,
  timeZone: string,
): Generator<Occurrence> {
  let occurrence: Occurrence | null = task;
  while (occurrence) {
    yield occurrence;
    occurrence = buildNextOccurrence(occurrence, timeZone);
  }
}
