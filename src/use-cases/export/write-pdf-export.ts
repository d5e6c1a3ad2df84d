import { listPages } from '../../database/queries/document-contents';
import { listCardImageDocumentIds } from '../../database/queries/list-card-image-document-ids';
import type { PageImage } from '../../domain/page-image';
import { buildPdfHtml, type PdfImage } from '../../export/build-pdf-html';
import type { Services } from '../../services/services';
import { createZipWriter } from '../files/create-zip-writer';
import type { WriteBytes } from '../files/write-temporary-file';
import type { ExportJob } from './export-job';
import { getFileStem } from './get-file-stem';
import { readDocumentReport } from './read-document-report';

/** `reportFraction` stays below 1, because printing follows. */
async function encodePages(
  { imageStore, pdfPrinter }: Services,
  pages: readonly PageImage[],
  reportFraction: (fraction: number) => Promise<void>,
): Promise<PdfImage[]> {
  const images: PdfImage[] = [];
  for (const { fileName, width, height } of pages) {
    const image = { uri: imageStore.getImageUri(fileName), width, height };
    images.push({
      jpegBase64: imageStore.hasImage(fileName) ? await pdfPrinter.encodeImage(image) : null,
      orientation: width > height ? 'landscape' : 'portrait',
    });
    await reportFraction(images.length / (pages.length + 1));
  }
  return images;
}

/** Prints the documents in sequence, so that the images of only one are in memory. */
async function printDocuments(
  services: Services,
  job: ExportJob,
  writePdf: (bytes: Uint8Array, documentId: string) => void,
): Promise<void> {
  const { database, pdfPrinter } = services;
  const fonts = await pdfPrinter.loadFonts();
  const idsWithoutImages = new Set(job.includesCardImages ? [] : listCardImageDocumentIds(database));
  for (const [index, documentId] of job.documentIds.entries()) {
    await job.reportProgress(index);
    const report = readDocumentReport(services, documentId, job.language);
    if (!report) continue;
    const reportFraction = (fraction: number) => job.reportProgress(index + fraction);
    const images = idsWithoutImages.has(documentId)
      ? 'omitted'
      : await encodePages(services, listPages(database, documentId), reportFraction);
    writePdf(await pdfPrinter.printHtml(buildPdfHtml(report, images, fonts)), documentId);
  }
}

/** `job` must have one document. */
export function writeSinglePdf(services: Services, job: ExportJob, writeBytes: WriteBytes): Promise<void> {
  return printDocuments(services, job, (bytes) => writeBytes(bytes));
}

/** Streams a ZIP archive with one PDF for each document. The number in front keeps equal titles apart. */
export async function writePdfArchive(
  services: Services,
  job: ExportJob,
  writeBytes: WriteBytes,
): Promise<void> {
  const zip = createZipWriter(writeBytes);
  const digitCount = String(job.documentIds.length).length;
  let fileCount = 0;
  await printDocuments(services, job, (bytes, documentId) => {
    fileCount += 1;
    const prefix = String(fileCount).padStart(digitCount, '0');
    zip.addFile(`${prefix} ${getFileStem(services, [documentId], job.language)}.pdf`, bytes);
  });
  zip.end();
}
