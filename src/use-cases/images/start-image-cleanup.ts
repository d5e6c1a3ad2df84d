import { listReferencedFileNames } from '../../database/queries/page-files';
import type { Unsubscribe } from '../../domain/event-emitter';
import type { Services } from '../../services/services';
import { deleteUnreferencedImages } from './delete-unreferenced-images';

/** Deletes the image files that an interrupted run left without a page, and then each file that a write releases. */
export function startImageCleanup(services: Services): Unsubscribe {
  const referencedFileNames = new Set(listReferencedFileNames(services.database));
  const orphanFileNames = services.imageStore
    .listFileNames()
    .filter((name) => !referencedFileNames.has(name));
  deleteUnreferencedImages(services, orphanFileNames);

  return services.changes.subscribe((event) => {
    if (event.subject === 'records') deleteUnreferencedImages(services, event.releasedFileNames);
  });
}
