import type { DatabaseServices } from '../../database/database';
import { findLiveRecord } from '../../database/queries/records';
import type { RecordWriter } from '../../database/write-records';
import type { Task } from '../../domain/task';
import { iterateOccurrences } from '../../domain/task-occurrences';

/** More than can have had a pending notification. */
const MAX_OCCURRENCE_COUNT = 240;

/** Returns the occurrences from `openTask` through `occurrenceId`, or none when its series lacks that id. */
function listOccurrencesThrough(openTask: Task, occurrenceId: string, timeZone: string): Task[] {
  const occurrences: Task[] = [];
  for (const occurrence of iterateOccurrences(openTask, timeZone)) {
    occurrences.push(occurrence);
    if (occurrence.id === occurrenceId) return occurrences;
    if (occurrences.length === MAX_OCCURRENCE_COUNT) break;
  }
  return [];
}

/**
 * Stores the later occurrence `occurrenceId` of `openTask` and returns it, or returns null when the series has no
 * such occurrence. It takes over the repeat rule, and each occurrence before it remains as a single open task.
 */
export function writeOccurrence(
  { database, clock }: DatabaseServices,
  writer: RecordWriter,
  openTask: Task,
  occurrenceId: string,
): Task | null {
  const earlierOccurrences = listOccurrencesThrough(openTask, occurrenceId, clock.getNow().timeZone);
  const occurrence = earlierOccurrences.pop();
  if (!occurrence) return null;
  for (const earlier of earlierOccurrences) {
    if (earlier === openTask || !findLiveRecord(database, 'Task', earlier.id)) {
      writer.saveRecord('Task', { ...earlier, repeatRule: null });
    }
  }
  return writer.saveRecord('Task', occurrence);
}
