import type { Database } from '../../database/database';
import { listDocumentRows, listSavedDocumentIds, listTaskRows } from '../../database/queries/backup';
import type { Task } from '../../domain/task';
import type { Services } from '../../services/services';
import type { ArchiveWriter } from '../../services/sync/encrypted-archives';
import { RECORD_FORMAT_VERSION } from '../records/record-schemas';
import { splitIntoBatches } from '../split-into-batches';
import {
  assertEntrySize,
  BACKUP_FORMAT_NAME,
  getBatchEntryName,
  getImageEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  type RecordBatch,
  recordBatchSchema,
  type ReportProgress,
} from './backup-format';

const DOCUMENTS_PER_BATCH = 10;
const UNLINKED_TASKS_PER_BATCH = 200;

function groupByDocument(tasks: Task[]): Map<string | null, Task[]> {
  const tasksByDocumentId = new Map<string | null, Task[]>();
  for (const task of tasks) {
    const group = tasksByDocumentId.get(task.documentId) ?? [];
    group.push(task);
    tasksByDocumentId.set(task.documentId, group);
  }
  return tasksByDocumentId;
}

/** Reads all tasks at once, so that one which sync relinks during the backup is not missed. */
function planBatches(database: Database): { documentIds: string[]; tasks: Task[] }[] {
  const tasksByDocumentId = groupByDocument(listTaskRows(database));
  const listTasks = (documentId: string | null) => tasksByDocumentId.get(documentId) ?? [];
  return [
    ...splitIntoBatches(listSavedDocumentIds(database), DOCUMENTS_PER_BATCH).map((documentIds) => ({
      documentIds,
      tasks: documentIds.flatMap(listTasks),
    })),
    ...splitIntoBatches(listTasks(null), UNLINKED_TASKS_PER_BATCH).map((tasks) => ({
      documentIds: [],
      tasks,
    })),
  ];
}

async function addEntry(archive: ArchiveWriter, name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  assertEntrySize(bytes.length);
  await archive.addEntry(name, bytes);
}

function encodeJson(value: RecordBatch | Manifest): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Writes the library to `archive`. Returns the number of pages omitted because their image is not downloaded. */
export async function writeBackup(
  { database, imageStore }: Pick<Services, 'database' | 'imageStore'>,
  archive: ArchiveWriter,
  reportProgress: ReportProgress,
): Promise<number> {
  const plans = planBatches(database);
  let omittedPageCount = 0;

  for (const [batchIndex, { documentIds, tasks }] of plans.entries()) {
    reportProgress(batchIndex / plans.length);
    const rows = listDocumentRows(database, documentIds);
    const pages = rows.PageImage.filter((page) => page.deleted);
    const livePages = rows.PageImage.filter((page) => !page.deleted);
    for (const [pageIndex, page] of livePages.entries()) {
      reportProgress((batchIndex + pageIndex / livePages.length) / plans.length);
      if (imageStore.hasImage(page.fileName)) {
        await addEntry(archive, getImageEntryName(page.fileName), await imageStore.readImage(page.fileName));
        pages.push(page);
      } else {
        omittedPageCount += 1;
      }
    }
    // Validated, so that a backup which could not be restored is never reported as made.
    const batch = recordBatchSchema.parse({ ...rows, PageImage: pages, Task: tasks });
    await addEntry(archive, getBatchEntryName(batchIndex), encodeJson(batch));
  }

  const manifest: Manifest = {
    format: BACKUP_FORMAT_NAME,
    version: RECORD_FORMAT_VERSION,
    batchCount: plans.length,
  };
  await addEntry(archive, MANIFEST_ENTRY_NAME, encodeJson(manifest));
  reportProgress(1);
  return omittedPageCount;
}
