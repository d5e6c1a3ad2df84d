import { BackupError } from '../../domain/backup-error';
import type { ArchiveReader } from '../../services/sync/encrypted-archives';
import { parseJson } from '../parse-json';
import { RECORD_FORMAT_VERSION } from '../records/record-schemas';
import {
  assertEntrySize,
  getBatchEntryName,
  getImageEntryName,
  type Manifest,
  MANIFEST_ENTRY_NAME,
  manifestHeaderSchema,
  manifestSchema,
  type RecordBatch,
  recordBatchSchema,
  type ReportProgress,
} from './backup-format';

/** A relative path whose segments do not start with a dot. */
const SAFE_ENTRY_NAME = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

async function readJson(archive: ArchiveReader, name: string): Promise<unknown> {
  return parseJson(new TextDecoder().decode(await archive.readEntry(name)));
}

async function readManifest(archive: ArchiveReader): Promise<Manifest> {
  const json = await readJson(archive, MANIFEST_ENTRY_NAME);
  const header = manifestHeaderSchema.safeParse(json).data;
  if (!header) throw new BackupError('not_a_backup');
  if (header.version > RECORD_FORMAT_VERSION) throw new BackupError('newer_version');
  const { data: manifest, error } = manifestSchema.safeParse(json);
  if (!manifest) throw new BackupError('damaged', { cause: error });
  return manifest;
}

function hasAllDocuments(batch: RecordBatch): boolean {
  const documentIds = new Set(batch.Document.map((document) => document.id));
  const children = [...batch.PageImage, ...batch.ExtractedField, ...batch.Task];
  return children.every(({ documentId }) => documentId === null || documentIds.has(documentId));
}

export async function readBatch(archive: ArchiveReader, batchIndex: number): Promise<RecordBatch> {
  const { data: batch, error } = recordBatchSchema.safeParse(
    await readJson(archive, getBatchEntryName(batchIndex)),
  );
  if (!batch || !hasAllDocuments(batch)) throw new BackupError('damaged', { cause: error });
  return batch;
}

/** Reads and checks everything that a restore will read, so that a bad file is rejected before any change. */
export async function verifyBackup(
  archive: ArchiveReader,
  reportProgress: ReportProgress,
): Promise<Manifest> {
  const entries = await archive.listEntries();
  if (!entries.some(({ name }) => name === MANIFEST_ENTRY_NAME)) throw new BackupError('not_a_backup');
  for (const { name, byteCount } of entries) {
    if (!SAFE_ENTRY_NAME.test(name)) throw new BackupError('unsafe_path');
    assertEntrySize(byteCount);
  }

  const manifest = await readManifest(archive);
  for (let batchIndex = 0; batchIndex < manifest.batchCount; batchIndex++) {
    reportProgress(batchIndex / manifest.batchCount);
    const batch = await readBatch(archive, batchIndex);
    for (const page of batch.PageImage) {
      // Reading an entry authenticates its content.
      if (!page.deleted) await archive.readEntry(getImageEntryName(page.fileName));
    }
  }
  return manifest;
}
