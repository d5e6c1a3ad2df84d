import { isFileReferenced } from '../../database/queries/page-files';
import type { Services } from '../../services/services';

/** Deletes each of `fileNames` that no page references. A failure is logged, and the next launch retries it. */
export function deleteUnreferencedImages(
  { database, imageStore, logger }: Services,
  fileNames: readonly string[],
): void {
  for (const fileName of fileNames) {
    try {
      if (!isFileReferenced(database, fileName)) imageStore.deleteImage(fileName);
    } catch (error) {
      logger.logError('deleteUnreferencedImages', error);
    }
  }
}
