/** Use cases call the assertions inside the write transaction, so that a repeated request cannot pass a limit. */
import type { Database } from '../../database/database';
import { countDocuments } from '../../database/queries/count-documents';
import { listDocumentTasks } from '../../database/queries/document-contents';
import { getEntitlement } from '../../database/queries/entitlement';
import {
  FREE_DOCUMENT_LIMIT,
  FREE_TASKS_PER_DOCUMENT_LIMIT,
  type UpgradeReason,
  UpgradeRequiredError,
} from '../../domain/plan';

export function assertPaidPlan(database: Database, reason: UpgradeReason): void {
  if (!getEntitlement(database).pro) throw new UpgradeRequiredError(reason);
}

export function assertCanAddDocument(database: Database): void {
  if (countDocuments(database) >= FREE_DOCUMENT_LIMIT) assertPaidPlan(database, 'document_limit');
}

export function canAddTask(database: Database, documentId: string | null): boolean {
  if (documentId === null || getEntitlement(database).pro) return true;
  return listDocumentTasks(database, documentId).length < FREE_TASKS_PER_DOCUMENT_LIMIT;
}

export function assertCanAddTask(database: Database, documentId: string | null): void {
  if (!canAddTask(database, documentId)) throw new UpgradeRequiredError('task_limit');
}
