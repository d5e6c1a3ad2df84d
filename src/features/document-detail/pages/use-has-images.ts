import type { PageOverview } from '../../../database/queries/document-overview';
import { useServices } from '../../shared/services-context';
import { useDatabaseQuery } from '../../shared/use-database-query';

/** Returns whether the files of all `pages` are on this device. A synced page arrives before its file. */
export function useHasImages(pages: readonly PageOverview[]): boolean {
  const { imageStore } = useServices();
  const fileNames = pages.map((page) => page.fileName);
  return useDatabaseQuery(['has-images', fileNames], () =>
    fileNames.every((fileName) => imageStore.hasImage(fileName)),
  );
}
