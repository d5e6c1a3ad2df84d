import type { Database } from '../../database/database';
import { listReminderCandidates } from '../../database/queries/reminder-candidates';
import { mergeEarliestReminders, type Reminder } from '../../domain/reminder-times';
import type { ZonedTime } from '../../domain/time';

/** Returns the `limit` earliest reminders that satisfy `isEligible`, reading only the tasks that can have one. */
export function selectReminders(
  database: Database,
  now: ZonedTime,
  limit: number,
  isEligible: (reminder: Reminder) => boolean,
): readonly Reminder[] {
  const selection = { timeZone: now.timeZone, limit, isEligible };
  const getCutoffTime = (reminders: readonly Reminder[]) => reminders[limit - 1]?.triggerAt ?? Infinity;

  for (let candidateLimit = limit * 2; ; candidateLimit *= 4) {
    const candidates = listReminderCandidates(database, now, candidateLimit);
    const unreadLowerBound = candidates[candidateLimit - 1]?.lowerBound;
    // Repeating tasks come last, when the cutoff already excludes most of their occurrences.
    candidates.sort(
      (left, right) => Number(left.task.repeatRule !== null) - Number(right.task.repeatRule !== null),
    );

    let reminders: readonly Reminder[] = [];
    for (const { task, lowerBound } of candidates) {
      if (lowerBound <= getCutoffTime(reminders))
        reminders = mergeEarliestReminders(reminders, task, selection);
    }
    if (unreadLowerBound === undefined || unreadLowerBound > getCutoffTime(reminders)) return reminders;
  }
}
