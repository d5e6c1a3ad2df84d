import { listImageDownloadPageIds, removeImageDownload } from '../../database/queries/image-downloads';
import { findLiveRecord } from '../../database/queries/records';
import { splitIntoBatches } from '../split-into-batches';
import { getRecordName } from './cloud-payload';
import { assertNotCancelled, type SyncContext } from './sync-context';
import { throwIfStoreUnavailable } from './throw-if-store-unavailable';

const IMAGES_PER_CHANGE_EVENT = 10;
/** This many failures in one run indicate a full disk, so further downloads would only waste data. */
const MAX_FAILURE_COUNT = 20;

/** The page's row is stored before its image, so the sweep of unreferenced files cannot delete a download. */
async function downloadImage(context: SyncContext, pageId: string): Promise<void> {
  const { cloudStore, database, imageStore, temporaryFiles } = context;
  const page = findLiveRecord(database, 'PageImage', pageId);
  if (!page || imageStore.hasImage(page.fileName)) return;

  const uri = await cloudStore.downloadImage(getRecordName('PageImage', pageId));
  if (uri === null) return;
  try {
    await imageStore.addImage(page.fileName, uri);
  } finally {
    temporaryFiles.deleteFile(uri);
  }
  // A page deleted during the download released its file name before the file existed.
  if (!findLiveRecord(database, 'PageImage', pageId)) imageStore.deleteImage(page.fileName);
}

/** Downloads the images of fetched pages. Returns the errors of single images, which do not block the others. */
export async function downloadImages(context: SyncContext): Promise<unknown[]> {
  const pageIds = listImageDownloadPageIds(context.database);
  const errors: unknown[] = [];
  let completedCount = 0;

  for (const batch of splitIntoBatches(pageIds, IMAGES_PER_CHANGE_EVENT)) {
    for (const pageId of batch) {
      assertNotCancelled(context);
      context.reportProgress({ phase: 'download', completedCount, totalCount: pageIds.length });
      try {
        await downloadImage(context, pageId);
        removeImageDownload(context.database, pageId);
      } catch (error) {
        throwIfStoreUnavailable([error]);
        errors.push(error);
      }
      completedCount += 1;
    }
    context.changes.emit({ subject: 'device_state' });
    if (errors.length >= MAX_FAILURE_COUNT) break;
  }
  return errors;
}
