import { findDocumentContents } from '../../database/queries/document-contents';
import { toExportedDocument } from '../../export/exported-document';
import type { Services } from '../../services/services';
import type { WriteBytes } from '../files/write-temporary-file';
import type { ExportJob } from './export-job';

const FORMAT_NAME = 'document-reminder-export';
/** Increase it when a property of `ExportedDocument` is removed or changes its meaning. */
const FORMAT_VERSION = 1;

/** Streams the JSON format of docs/export.md, one document at a time. */
export async function writeJsonExport(
  { database, clock }: Services,
  job: ExportJob,
  writeBytes: WriteBytes,
): Promise<void> {
  const writeText = (text: string) => writeBytes(new TextEncoder().encode(text));
  const exportedAt = new Date(clock.getNow().timestamp).toISOString();
  writeText(
    `{"format": "${FORMAT_NAME}", "formatVersion": ${FORMAT_VERSION}, "exportedAt": "${exportedAt}", "documents": [`,
  );
  let separator = '\n';
  for (const [index, documentId] of job.documentIds.entries()) {
    await job.reportProgress(index);
    const contents = findDocumentContents(database, documentId);
    if (!contents) continue;
    writeText(separator + JSON.stringify(toExportedDocument(contents), null, 2));
    separator = ',\n';
  }
  writeText('\n]}\n');
}
