import type { RecordWriter } from '../../database/write-records';
import type { PageImage } from '../../domain/page-image';
import type { Services } from '../../services/services';
import { writeAnalysis } from '../documents/write-analysis';
import { createNewPage, type NewPage, writeWithImages } from '../images/write-with-images';
import type { ProcessingResult } from './analyze-document';
import { assertNotAborted } from './assert-not-aborted';
import { getDocumentContents } from './get-document-contents';

/** A stored image never changes, so the upright copy of a rotated page is a new page that replaces it. */
interface PageChange extends NewPage {
  replacedPage: PageImage | null;
}

function writeResult(
  services: Services,
  writer: RecordWriter,
  documentId: string,
  result: ProcessingResult,
  pageChanges: readonly PageChange[],
): void {
  const { document, pages } = getDocumentContents(services.database, documentId);
  const analyzedPageIds = result.pages.flatMap(({ storedPage }) => storedPage?.id ?? []);
  if (pages.map((page) => page.id).join() !== analyzedPageIds.join()) {
    throw new Error(`The pages of documentId ${documentId} changed during processing`);
  }

  // A draft was never synced, so its pages need no tombstone.
  const removeRecord = document.status === 'processing' ? writer.purgeRecord : writer.deleteRecord;
  for (const { page, replacedPage } of pageChanges) {
    if (replacedPage) removeRecord('PageImage', replacedPage.id);
    writer.saveRecord('PageImage', page);
  }
  const contents = getDocumentContents(services.database, documentId);
  writeAnalysis(services, writer, contents, result.analysis, result.analysisEngine);
}

/** Stores the analysis with the added and the rotated pages in one transaction, unless `signal` is aborted first. */
export async function saveProcessingResult(
  services: Services,
  documentId: string,
  result: ProcessingResult,
  signal?: AbortSignal,
): Promise<void> {
  const pageChanges: PageChange[] = [];
  const rotatedUris: string[] = [];
  try {
    let order = -1;
    for (const { storedPage, image, rotationDegrees } of result.pages) {
      order = storedPage?.order ?? order + 1;
      const isUpright = rotationDegrees === 0;
      if (storedPage && isUpright) continue;
      const uprightImage = isUpright
        ? image
        : await services.imageEditor.rotateImage(image.uri, rotationDegrees);
      if (!isUpright) rotatedUris.push(uprightImage.uri);
      pageChanges.push({
        ...createNewPage(services, uprightImage, { documentId, order }),
        replacedPage: storedPage,
      });
    }
    await writeWithImages(services, pageChanges, (writer) => {
      assertNotAborted(signal);
      writeResult(services, writer, documentId, result, pageChanges);
    });
  } finally {
    for (const uri of rotatedUris) services.temporaryFiles.deleteFile(uri);
  }
}
