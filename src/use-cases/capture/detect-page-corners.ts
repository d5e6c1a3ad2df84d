import { type Corners, getEnclosedArea, isValidOutline, WHOLE_IMAGE } from '../../domain/capture/corners';
import { findPageCorners } from '../../recognition/page-edges/find-page-corners';
import { getTransform } from '../../recognition/page-view';
import type { ImageFile } from '../../services/image-store';
import type { Services } from '../../services/services';

/** The long side, in pixels, of the copy that `findPageCorners` reads. */
const DETECTION_SIDE = 128;
/** A smaller outline is a logo or a table on the page. */
const MIN_PAGE_AREA = 0.12;
/** A larger outline means that the image is already cut to the page. */
const MAX_PAGE_AREA = 0.9;

async function detectCorners(
  { imageEditor, imageDecoder }: Services,
  { uri, width, height }: ImageFile,
): Promise<Corners | null> {
  if (imageEditor.detectCorners) return imageEditor.detectCorners(uri);
  const scale = DETECTION_SIDE / Math.max(width, height);
  const transform = getTransform({ width, height }, { scale, rotationDegrees: 0, skewDegrees: 0 });
  return findPageCorners(await imageDecoder.decodeImage(uri, transform));
}

/** Returns the outline of the page in `image`, or the whole image when no page stands out or detection fails. */
export async function detectPageCorners(services: Services, image: ImageFile): Promise<Corners> {
  const corners = await detectCorners(services, image).catch((error: unknown) => {
    services.logger.logError('detectPageCorners', error);
    return null;
  });
  if (!corners || !isValidOutline(corners)) return WHOLE_IMAGE;
  const area = getEnclosedArea(corners);
  return area >= MIN_PAGE_AREA && area <= MAX_PAGE_AREA ? corners : WHOLE_IMAGE;
}
