import { findLiveRecord } from '../../database/queries/records';
import type { Services } from '../../services/services';
import { writeTemporaryFile } from '../files/write-temporary-file';
import { assertPaidPlan } from '../plan/plan-limits';
import type { ExportJob, ExportRequest } from './export-job';
import { getFileStem } from './get-file-stem';
import { writeJsonExport } from './write-json-export';
import { writePdfArchive, writeSinglePdf } from './write-pdf-export';

interface ExportOptions {
  signal?: AbortSignal;
  /** Receives the number of completed documents, where a fraction is part of one. */
  onProgress?: (completedCount: number) => void;
}

/** The longest that an export runs before it lets the UI handle events. */
const TIME_SLICE_MS = 30;

const FILE_TYPES = {
  json: { extension: 'json', mimeType: 'application/json', writeContent: writeJsonExport },
  pdf: { extension: 'pdf', mimeType: 'application/pdf', writeContent: writeSinglePdf },
  zip: { extension: 'zip', mimeType: 'application/zip', writeContent: writePdfArchive },
};

function createJob(request: ExportRequest, { signal, onProgress }: ExportOptions): ExportJob {
  let sliceEndTime = performance.now() + TIME_SLICE_MS;
  return {
    ...request,
    async reportProgress(completedCount) {
      if (performance.now() >= sliceEndTime) {
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceEndTime = performance.now() + TIME_SLICE_MS;
      }
      if (signal?.aborted) throw new Error(`The export was cancelled at completedCount ${completedCount}`);
      onProgress?.(completedCount);
    },
  };
}

/** Writes the export to a temporary file and opens the share sheet. A failure or a cancellation leaves no file. */
export async function exportDocuments(
  services: Services,
  request: ExportRequest,
  options: ExportOptions = {},
): Promise<void> {
  const { database, temporaryFiles, fileDialogs } = services;
  const { documentIds, format, language } = request;
  assertPaidPlan(database, 'export');
  if (!documentIds.some((documentId) => findLiveRecord(database, 'Document', documentId))) {
    throw new RangeError(`documentIds must include an existing document, got [${documentIds.join(', ')}]`);
  }

  const job = createJob(request, options);
  const isArchive = format === 'pdf' && documentIds.length > 1;
  const { extension, mimeType, writeContent } = FILE_TYPES[isArchive ? 'zip' : format];
  const fileName = `${getFileStem(services, documentIds, language)}.${extension}`;
  try {
    const uri = await writeTemporaryFile(temporaryFiles, fileName, async (writeBytes) => {
      await writeContent(services, job, writeBytes);
      await job.reportProgress(documentIds.length);
    });
    await fileDialogs.shareFile(uri, mimeType);
  } catch (error) {
    if (!options.signal?.aborted) throw error;
  }
}
