import type { CropperLabels } from '../../services/capture/photo-picker';
import type { Services } from '../../services/services';
import type { CaptureSession } from './capture-session';
import { type CapturedPage, createCapturedPage } from './captured-page';
import { consumePhoto } from './consume-photo';

/** Opens `page` in the photo picker's rectangular cropper, and replaces it with the result. */
export async function cropPage(
  services: Services,
  session: CaptureSession,
  page: CapturedPage,
  labels: CropperLabels,
): Promise<void> {
  const croppedUri = await services.photoPicker.cropPhoto(page.image, labels);
  if (croppedUri === null) return;
  session.savePage(createCapturedPage(page.id, page.source, await consumePhoto(services, croppedUri)));
}
