import { listReferencedFileNames } from '../../database/queries/page-files';
import type { Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';
import { deleteUnreferencedImages } from './delete-unreferenced-images';

async function deleteOrphanImages(services: Services): Promise<void> {
  const fileNames = await services.imageStore.listEarlierFileNames();
  const referencedFileNames = new Set(listReferencedFileNames(services.database));
  const orphanFileNames = fileNames.filter((fileName) => !referencedFileNames.has(fileName));
  deleteUnreferencedImages(services, orphanFileNames);
}

/** Deletes the image files that an interrupted run left without a page, and then each file that a write releases. */
export function startImageCleanup(services: Services): Unsubscribe {
  deleteOrphanImages(services).catch((error: unknown) =>
    services.logger.logError('deleteOrphanImages', error),
  );

  return services.changes.subscribe((event) => {
    if (event.subject === 'records') deleteUnreferencedImages(services, event.releasedFileNames);
  });
}
