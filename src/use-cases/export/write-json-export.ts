import type { Services } from '../../services/services';
import type { WriteBytes } from '../files/write-temporary-file';
import type { ExportJob } from './export-job';
import { readExportedDocument } from './read-exported-document';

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
    const exported = readExportedDocument(database, documentId);
    if (!exported) continue;
    writeText(separator + JSON.stringify(exported, null, 2));
    separator = ',\n';
  }
  writeText('\n]}\n');
}
