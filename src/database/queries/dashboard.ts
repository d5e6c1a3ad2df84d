import type { ZonedTime } from '../../domain/time';
import type { Database } from '../database';
import { DEFAULT_DOCUMENT_QUERY, hasListedDocuments, listDocumentIds } from './document-ids';
import { type DocumentListItem, listDocumentItems } from './document-list-items';
import { countTasks, findNextTask, listTasks, type TaskCounts, type TaskListItem } from './task-lists';

const RECENT_DOCUMENT_COUNT = 5;
const MAX_LATE_TASK_COUNT = 3;

export interface Dashboard {
  taskCounts: TaskCounts;
  lateTasks: TaskListItem[];
  /** The first upcoming task or, without one, the first undated task. */
  nextTask: TaskListItem | null;
  hasDocuments: boolean;
  recentDocuments: DocumentListItem[];
  reviewDocumentIds: string[];
}

export function getDashboard(database: Database, now: ZonedTime): Dashboard {
  const newestQuery = { ...DEFAULT_DOCUMENT_QUERY, sortOrder: 'newest' } as const;
  const recentIds = listDocumentIds(database, newestQuery, now.date, RECENT_DOCUMENT_COUNT);
  return {
    taskCounts: countTasks(database, now),
    lateTasks: listTasks(database, 'late', now, MAX_LATE_TASK_COUNT),
    nextTask: findNextTask(database, now) ?? listTasks(database, 'undated', now, 1)[0] ?? null,
    hasDocuments: hasListedDocuments(database),
    recentDocuments: listDocumentItems(database, recentIds),
    reviewDocumentIds: listDocumentIds(database, { ...newestQuery, scope: 'review' }, now.date),
  };
}
