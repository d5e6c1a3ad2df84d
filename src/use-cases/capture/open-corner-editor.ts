import { isWholeImage } from '../../domain/capture/corners';
import type { Services } from '../../services/services';
import type { CaptureSession } from './capture-session';
import type { CapturedPage } from './captured-page';
import { detectPageCorners } from './detect-page-corners';

/** Opens `page` on its current corners or, when it is still the whole photo, on its detected edges. */
export async function openCornerEditor(
  services: Services,
  session: CaptureSession,
  page: CapturedPage,
): Promise<void> {
  const corners = isWholeImage(page.corners)
    ? await detectPageCorners(services, page.original)
    : page.corners;
  session.setEditedPage({ ...page, corners });
}
