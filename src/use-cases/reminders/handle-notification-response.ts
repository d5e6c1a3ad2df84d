import type { DatabaseServices } from '../../database/database';
import { findLiveRecord } from '../../database/queries/records';
import { addReminderInteraction, hasReminderInteraction } from '../../database/queries/reminder-interactions';
import { findOpenOccurrence } from '../../database/queries/task-series';
import { type RecordWriter, writeRecords } from '../../database/write-records';
import { deriveId } from '../../domain/derive-id';
import { getSnoozeEndTime } from '../../domain/reminder-times';
import type { Timestamp } from '../../domain/time';
import type {
  NotificationAction,
  NotificationResponse,
  ReminderTarget,
} from '../../services/reminders/notifications';
import { type TaskCompletion, writeCompletion } from '../tasks/complete-task';
import { writeOccurrence } from '../tasks/write-occurrence';

export type ResponseOutcome =
  | { type: 'open'; taskId: string; documentId: string | null }
  | { type: 'completed'; completion: TaskCompletion }
  | { type: 'snoozed'; snoozedUntil: Timestamp }
  | { type: 'none' };

function applyAction(
  services: DatabaseServices,
  writer: RecordWriter,
  action: NotificationAction,
  { taskId, seriesId }: ReminderTarget,
): ResponseOutcome {
  const storedTask = findLiveRecord(services.database, 'Task', taskId);
  const earlierOccurrence =
    !storedTask && seriesId !== null ? findOpenOccurrence(services.database, seriesId) : null;
  if (action === 'open') {
    const shownTask = storedTask ?? earlierOccurrence;
    return { type: 'open', taskId: shownTask?.id ?? taskId, documentId: shownTask?.documentId ?? null };
  }

  const task = earlierOccurrence ? writeOccurrence(services, writer, earlierOccurrence, taskId) : storedTask;
  if (task?.completedAt !== null) return { type: 'none' };
  if (action === 'done') return { type: 'completed', completion: writeCompletion(services, writer, task) };
  const snoozedUntil = getSnoozeEndTime(task, services.clock.getNow());
  writer.saveRecord('Task', { ...task, snoozedUntil });
  return { type: 'snoozed', snoozedUntil };
}

/** Applies `response` and returns what the app should show. A response that is reported again has no effect. */
export function handleNotificationResponse(
  services: DatabaseServices,
  { action, notification }: NotificationResponse,
): ResponseOutcome {
  const responseKey = deriveId(notification.id, notification.triggerAt, action);
  return writeRecords<ResponseOutcome>(services, (writer) => {
    if (!notification.target || hasReminderInteraction(services.database, responseKey))
      return { type: 'none' };
    addReminderInteraction(services.database, responseKey);
    return applyAction(services, writer, action, notification.target);
  });
}
