import { isWholeImage } from '../../domain/capture/corners';
import { getCorrectedSize } from '../../domain/capture/get-corrected-size';
import type { ImageFile } from '../../services/image-store';
import type { Services } from '../../services/services';
import type { CaptureSession } from './capture-session';
import type { CapturedPage } from './captured-page';

async function renderPage(
  { imageEditor, temporaryFiles }: Services,
  { original, corners, rotationDegrees }: CapturedPage,
): Promise<ImageFile> {
  const corrected = isWholeImage(corners)
    ? original
    : await imageEditor.correctPerspective(original.uri, corners, getCorrectedSize(original, corners));
  if (rotationDegrees === 0) return corrected;
  try {
    return await imageEditor.rotateImage(corrected.uri, rotationDegrees);
  } finally {
    if (corrected !== original) temporaryFiles.deleteFile(corrected.uri);
  }
}

/** Saves `page` with new corners or a new rotation. After a failure, the session is unchanged. */
export async function editPage(
  services: Services,
  session: CaptureSession,
  page: CapturedPage,
  edit: Pick<CapturedPage, 'corners'> | Pick<CapturedPage, 'rotationDegrees'>,
): Promise<void> {
  const editedPage = { ...page, ...edit };
  session.savePage({ ...editedPage, image: await renderPage(services, editedPage) });
}
