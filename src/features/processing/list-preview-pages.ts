import type { DocumentContents } from '../../database/queries/document-contents';
import type { ImageStore } from '../../services/image-store';
import type { PreviewPage } from './processing-view';

export function listPreviewPages(
  imageStore: ImageStore,
  { document, pages }: DocumentContents,
): PreviewPage[] {
  const isBlurred = document.sensitive;
  // The blur radius is in image pixels, so it hides more of a thumbnail.
  const getUri = isBlurred ? imageStore.getThumbnailUri : imageStore.getImageUri;
  return pages.map(({ fileName, width, height }) => ({
    image: { uri: getUri(fileName), width, height },
    isBlurred,
  }));
}
