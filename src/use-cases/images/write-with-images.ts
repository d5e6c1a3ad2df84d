import { type RecordWriter, writeRecords } from '../../database/write-records';
import type { PageImage } from '../../domain/page-image';
import { EMPTY_PAGE_IMAGE } from '../../domain/records';
import type { ImageFile } from '../../services/image-store';
import type { Services } from '../../services/services';
import { deleteUnreferencedImages } from './delete-unreferenced-images';

/** A page that is not saved yet, and the temporary file that holds its image. */
export interface NewPage {
  page: PageImage;
  sourceUri: string;
}

export function createNewPage(
  services: Services,
  { uri, width, height }: ImageFile,
  { documentId, order }: Pick<PageImage, 'documentId' | 'order'>,
): NewPage {
  const id = services.generateId();
  const page = { ...EMPTY_PAGE_IMAGE, id, documentId, order, fileName: `${id}.jpg`, width, height };
  return { page, sourceUri: uri };
}

/**
 * Copies the images of `newPages` into the image store and then runs `write` in one transaction, so that a row
 * never precedes its file. When either step fails, the copies are deleted.
 */
export async function writeWithImages(
  services: Services,
  newPages: readonly NewPage[],
  write: (writer: RecordWriter) => undefined,
): Promise<void> {
  try {
    for (const { page, sourceUri } of newPages) await services.imageStore.addImage(page.fileName, sourceUri);
    writeRecords(services, write);
  } catch (error) {
    const fileNames = newPages.map(({ page }) => page.fileName);
    deleteUnreferencedImages(services, fileNames);
    throw error;
  }
}
