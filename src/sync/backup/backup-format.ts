/** The entries of a backup archive: `manifest.json`, `records/<index>.json` and `images/<fileName>`. */
import { z } from 'zod';

import { BackupError } from '../../domain/backup-error';
import type { RecordByType, RecordType } from '../../domain/records';
import type { TemporaryFiles } from '../../services/files';
import { RECORD_SCHEMAS } from '../records/record-schemas';

export const BACKUP_FORMAT_NAME = 'document-reminder-backup';
export const MANIFEST_ENTRY_NAME = 'manifest.json';

export const MAX_BACKUP_GIGABYTES = 10;
export const MAX_ENTRY_MEGABYTES = 32;

/** Called between the steps of a backup or restore. It cancels the operation by throwing. */
export type ReportProgress = (fraction: number) => void;

/** Some documents with all their children, or tasks without a document. */
export type RecordBatch = { [Type in RecordType]: RecordByType[Type][] };

export const recordBatchSchema: z.ZodType<RecordBatch> = z.object({
  Document: z.array(RECORD_SCHEMAS.Document),
  PageImage: z.array(RECORD_SCHEMAS.PageImage),
  ExtractedField: z.array(RECORD_SCHEMAS.ExtractedField),
  Task: z.array(RECORD_SCHEMAS.Task),
});

/** The part of the manifest that every version of the format has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.int().positive(),
});
export const manifestSchema = manifestHeaderSchema.extend({ batchCount: z.int().nonnegative() });
export type Manifest = z.infer<typeof manifestSchema>;

export function getBatchEntryName(batchIndex: number): string {
  return `records/${batchIndex}.json`;
}

export function getImageEntryName(fileName: string): string {
  return `images/${fileName}`;
}

export function assertEntrySize(byteCount: number): void {
  if (byteCount > MAX_ENTRY_MEGABYTES * 1e6) throw new BackupError('too_large');
}

export function assertFileSize(temporaryFiles: TemporaryFiles, uri: string): void {
  if (temporaryFiles.getByteCount(uri) > MAX_BACKUP_GIGABYTES * 1e9) throw new BackupError('too_large');
}
