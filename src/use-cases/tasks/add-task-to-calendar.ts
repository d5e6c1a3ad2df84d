import { findLiveRecord } from '../../database/queries/records';
import { maskIdentifiers } from '../../domain/mask-identifiers';
import { ALL_DAY_REMINDER_TIME } from '../../domain/reminder-times';
import type { TaskInput } from '../../domain/task-input';
import { MS_PER_MINUTE, type TimeOfDay, toTimestamp } from '../../domain/time';
import { joinDetails } from '../../i18n/join-details';
import type { Services } from '../../services/services';
import { getLocale } from '../settings/get-locale';

const TIMED_EVENT_DURATION_MS = 30 * MS_PER_MINUTE;
/** Calendar apps read the start of an all-day event as local time or as UTC. Noon is the same date in both. */
const ALL_DAY_START_TIME: TimeOfDay = { hour: 12, minute: 0 };

/** Opens the system's event form with the deadline and the reminders of `input`. */
export async function addTaskToCalendar(services: Services, input: TaskInput): Promise<void> {
  if (input.date === null) throw new RangeError('input.date must not be null');
  const document =
    input.documentId === null ? null : findLiveRecord(services.database, 'Document', input.documentId);
  const isAllDay = input.time === null;
  const startsAt = toTimestamp(
    input.date,
    input.time ?? ALL_DAY_START_TIME,
    services.clock.getNow().timeZone,
  );
  // The alarms of an all-day event count from midnight.
  const alarmDelayMin = isAllDay ? ALL_DAY_REMINDER_TIME.hour * 60 : 0;
  const offsetsMin = new Set([input.remindOffsetMin, ...input.earlyReminderOffsetsMin]);

  await services.systemCalendar.openEventForm({
    title: maskIdentifiers(joinDetails([input.title, document?.personName], getLocale(services).language)),
    notes: maskIdentifiers(input.note),
    startsAt,
    endsAt: isAllDay ? startsAt : startsAt + TIMED_EVENT_DURATION_MS,
    isAllDay,
    alarmOffsetsMin: Array.from(offsetsMin, (offsetMin) => offsetMin - alarmDelayMin),
  });
}
