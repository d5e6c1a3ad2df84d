import type { Services } from '../../services/services';
import type { CaptureSession } from './capture-session';
import { createCapturedPage } from './captured-page';
import { consumePhoto } from './consume-photo';
import { openCornerEditor } from './open-corner-editor';

/** Opens the photo in the corner editor, on its detected edges. A retake passes the `pageId` that it replaces. */
export async function receiveCameraPhoto(
  services: Services,
  session: CaptureSession,
  photoUri: string,
  pageId = services.generateId(),
): Promise<void> {
  const image = await consumePhoto(services, photoUri);
  await openCornerEditor(services, session, createCapturedPage(pageId, 'camera', image));
}
