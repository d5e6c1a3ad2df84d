import isEqual from 'fast-deep-equal';

import { MAX_SUGGESTED_TASK_COUNT, suggestTasks } from '../../analysis/suggest-tasks';
import type { Database, DatabaseServices } from '../../database/database';
import { listDocumentTasks } from '../../database/queries/document-contents';
import { findRecord } from '../../database/queries/records';
import type { RecordWriter } from '../../database/write-records';
import type { SuggestedTask } from '../../domain/document-analysis';
import { moveTask } from '../../domain/move-task';
import { EMPTY_TASK } from '../../domain/records';
import type { Task } from '../../domain/task';
import type { IsoDate, ZonedTime } from '../../domain/time';
import { createTrilingual, mergeGeneratedText } from '../../domain/trilingual';
import { canAddTask } from '../plan/plan-limits';
import { type DocumentState, getFacts } from './document-state';
import { resolveSuggestions, type Suggestion } from './resolve-suggestions';

/** The source row also identifies a task, because its action can change with the document's category. */
function findSuggestion(suggestions: Suggestion[], task: Task): Suggestion | undefined {
  return (
    suggestions.find(({ taskId }) => taskId === task.id) ??
    suggestions.find(({ sourceFieldId }) => sourceFieldId === task.sourceFieldId)
  );
}

function hasUserChanges(task: Task): boolean {
  return (
    task.completedAt !== null ||
    task.deadlineEdited ||
    task.dueAt !== null ||
    task.note !== null ||
    task.repeatRule !== null ||
    Object.values(task.title.userEdited).includes(true)
  );
}

function getSourceDate({ sourceFieldId }: Task, { fields }: DocumentState): IsoDate | null {
  return fields.find((field) => field.id === sourceFieldId)?.dateValue ?? null;
}

/**
 * Moves `task` to the date of its source row in `next`, unless the user set its date. A timed task is compared by
 * `previousDate`, the row's date before the change, because its own date depends on the time zone.
 */
function followSourceDate(
  task: Task,
  previousDate: IsoDate | null,
  next: DocumentState,
  now: ZonedTime,
): Task {
  const date = getSourceDate(task, next);
  const taskDate = task.dueAt === null ? task.dueDate : previousDate;
  return task.deadlineEdited || taskDate === date ? task : moveTask(task, date, now);
}

/** Returns whether the expiry date moved to a later day that has not passed, as it does after a renewal. */
function isExpiryExtended(previous: Suggestion, next: Suggestion, today: IsoDate): boolean {
  if (next.sourceField?.key !== 'expiry_date' || !previous.dueDate || !next.dueDate) return false;
  return next.dueDate > previous.dueDate && next.dueDate >= today;
}

function applySuggestion(
  stored: Task,
  previous: Suggestion | undefined,
  next: Suggestion,
  now: ZonedTime,
): Task {
  const task = { ...stored, sourceFieldId: next.sourceFieldId };
  if (!isEqual(previous?.title, next.title)) task.title = mergeGeneratedText(task.title, next.title);
  if (
    previous &&
    task.completedAt !== null &&
    !task.repeatRule &&
    isExpiryExtended(previous, next, now.date)
  ) {
    task.completedAt = null;
    task.deadlineEdited = false;
  }
  const hasSuggestedOffsets = isEqual(task.earlyReminderOffsetsMin, previous?.earlyReminderOffsetsMin);
  if (hasSuggestedOffsets && !isEqual(task.earlyReminderOffsetsMin, next.earlyReminderOffsetsMin)) {
    task.earlyReminderOffsetsMin = next.earlyReminderOffsetsMin;
    task.scheduleUpdatedAt = now.timestamp;
  }
  return task;
}

/** Returns whether to delete a task that no suggestion matches any more. One whose date was corrected stays. */
function isObsolete(
  task: Task,
  wasSuggested: boolean,
  previous: DocumentState,
  next: DocumentState,
): boolean {
  if (hasUserChanges(task)) return false;
  const sourceDate = getSourceDate(task, next);
  if (sourceDate === null) return wasSuggested || task.sourceFieldId !== null;
  return wasSuggested && sourceDate === getSourceDate(task, previous);
}

function canAddSuggestedTask(database: Database, documentId: string): boolean {
  const openTasks = listDocumentTasks(database, documentId).filter(
    (task) => task.suggested && task.completedAt === null,
  );
  if (openTasks.length >= MAX_SUGGESTED_TASK_COUNT) return false;
  return canAddTask(database, documentId);
}

/**
 * Brings the suggested tasks of a document that changed from `previous` to `next` in line with `suggestedTasks`.
 * A deleted task returns only when this change is what makes its rule apply.
 */
export function writeSuggestedTasks(
  { database, clock }: DatabaseServices,
  writer: RecordWriter,
  previous: DocumentState,
  next: DocumentState,
  suggestedTasks: SuggestedTask[],
): void {
  const now = clock.getNow();
  const documentId = next.document.id;
  const suggestions = resolveSuggestions(next, suggestedTasks, now.date);
  const previousSuggestions = resolveSuggestions(
    previous,
    suggestTasks(getFacts(previous), now.date),
    now.date,
  );
  const unmatchedSuggestions = new Set(suggestions);

  for (const stored of listDocumentTasks(database, documentId).filter((task) => task.suggested)) {
    const suggestion = findSuggestion(suggestions, stored);
    const previousSuggestion = findSuggestion(previousSuggestions, stored);
    if (!suggestion && isObsolete(stored, previousSuggestion !== undefined, previous, next)) {
      writer.deleteRecord('Task', stored.id);
      continue;
    }
    const revised = suggestion ? applySuggestion(stored, previousSuggestion, suggestion, now) : stored;
    const task = followSourceDate(revised, getSourceDate(stored, previous), next, now);
    if (!isEqual(task, stored)) writer.saveRecord('Task', task);
    if (suggestion) unmatchedSuggestions.delete(suggestion);
  }

  const newActions = suggestTasks(getFacts(next), now.date)
    .map(({ action }) => action)
    .filter((action) => !previousSuggestions.some((suggestion) => suggestion.action === action));
  for (const {
    action,
    taskId,
    title,
    dueDate,
    earlyReminderOffsetsMin,
    sourceFieldId,
  } of unmatchedSuggestions) {
    const stored = findRecord(database, 'Task', taskId);
    const canCreate = !stored || (stored.deleted && newActions.includes(action));
    if (!canCreate || !canAddSuggestedTask(database, documentId)) continue;
    writer.saveRecord('Task', {
      ...EMPTY_TASK,
      id: taskId,
      documentId,
      title: createTrilingual(title),
      dueDate,
      earlyReminderOffsetsMin,
      suggested: true,
      sourceFieldId,
      scheduleUpdatedAt: now.timestamp,
      createdAt: now.timestamp,
    });
  }
}
