import isEqual from 'fast-deep-equal';

import { findField } from '../../analysis/document-facts';
import { MAX_SUGGESTED_TASK_COUNT, suggestTasks } from '../../analysis/suggest-tasks';
import type { Database, DatabaseServices } from '../../database/database';
import { listDocumentTasks } from '../../database/queries/document-contents';
import { findRecord } from '../../database/queries/records';
import type { RecordWriter } from '../../database/write-records';
import type { SuggestedTask } from '../../domain/document-analysis';
import { EMPTY_TASK } from '../../domain/records';
import type { Task } from '../../domain/task';
import type { IsoDate, ZonedTime } from '../../domain/time';
import { createTrilingual, mergeGeneratedText } from '../../domain/trilingual';
import { canAddTask } from '../plan/plan-limits';
import { deriveSuggestedTaskId } from './derive-record-ids';
import { type DocumentState, getFacts } from './document-state';

interface Suggestion extends SuggestedTask {
  taskId: string;
  sourceFieldId: string | null;
}

function resolveIds({ document, fields }: DocumentState, suggestions: SuggestedTask[]): Suggestion[] {
  return suggestions.map((suggestion) => {
    const { action, sourceField } = suggestion;
    const field = sourceField && findField(fields, sourceField.key, sourceField.qualifier);
    return {
      ...suggestion,
      taskId: deriveSuggestedTaskId(document.id, action),
      sourceFieldId: field?.id ?? null,
    };
  });
}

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
    task.note !== null ||
    task.repeatRule !== null ||
    Object.values(task.title.userEdited).includes(true)
  );
}

/** Moves `task` to `dueDate`, unless the user set its deadline or it is a later occurrence of a series. */
function followDate(task: Task, dueDate: IsoDate | null, now: ZonedTime): Task {
  const isLaterOccurrence = task.repeatRule !== null && task.repeatRule.anchorDate !== task.dueDate;
  if (task.deadlineEdited || isLaterOccurrence || task.dueDate === dueDate) return task;
  return {
    ...task,
    dueAt: null,
    dueDate,
    repeatRule: task.repeatRule && dueDate ? { ...task.repeatRule, anchorDate: dueDate } : null,
    snoozedUntil: null,
    scheduleUpdatedAt: now.timestamp,
  };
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
  return followDate(task, next.dueDate, now);
}

/** Returns what becomes of a task that no suggestion matches any more, or null when it is obsolete. */
function reviseUnmatchedTask(
  task: Task,
  wasSuggested: boolean,
  { fields }: DocumentState,
  now: ZonedTime,
): Task | null {
  const sourceDate = fields.find((field) => field.id === task.sourceFieldId)?.dateValue ?? null;
  if (sourceDate !== null && sourceDate !== task.dueDate) return followDate(task, sourceDate, now);
  const isSourceRemoved = task.sourceFieldId !== null && sourceDate === null;
  return (wasSuggested || isSourceRemoved) && !hasUserChanges(task) ? null : task;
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
  const suggestions = resolveIds(next, suggestedTasks);
  const previousSuggestions = resolveIds(previous, suggestTasks(getFacts(previous), now.date));
  const unmatchedSuggestions = new Set(suggestions);

  for (const stored of listDocumentTasks(database, documentId).filter((task) => task.suggested)) {
    const suggestion = findSuggestion(suggestions, stored);
    const previousSuggestion = findSuggestion(previousSuggestions, stored);
    const task = suggestion
      ? applySuggestion(stored, previousSuggestion, suggestion, now)
      : reviseUnmatchedTask(stored, previousSuggestion !== undefined, next, now);
    if (!task) writer.deleteRecord('Task', stored.id);
    else if (!isEqual(task, stored)) writer.saveRecord('Task', task);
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
