import type { CaptureProblem } from '../../domain/capture/capture-problem';
import { isWholeImage } from '../../domain/capture/corners';
import { PDF_MIME_TYPE } from '../../services/capture/pdf-renderer';
import type { IncomingFile } from '../../services/capture/shared-files';
import type { Services } from '../../services/services';
import type { CaptureSession } from './capture-session';
import { detectPageCorners } from './detect-page-corners';
import { importFiles } from './import-files';

interface ImportResult {
  problems: CaptureProblem[];
  /** True when the user has nothing to arrange or crop, so processing can start at once. */
  isReadyToProcess: boolean;
}

/**
 * Imports `files` and chooses the next step. One PDF or one flat image, such as a screenshot, is ready to process.
 * One photo of a page on a surface opens in the corner editor.
 */
export async function receiveFiles(
  services: Services,
  session: CaptureSession,
  files: readonly IncomingFile[],
): Promise<ImportResult> {
  const isOnlyFile = files.length === 1 && session.getState().pages.length === 0;
  const problems = await importFiles(services, session, files);
  const [page] = session.getState().pages;
  if (!page || !isOnlyFile || problems.length > 0) return { problems, isReadyToProcess: false };
  if (files[0]?.mimeType === PDF_MIME_TYPE) return { problems, isReadyToProcess: true };

  const corners = await detectPageCorners(services, page.original);
  const isFlatImage = isWholeImage(corners);
  if (!isFlatImage) session.setEditedPage({ ...page, corners });
  return { problems, isReadyToProcess: isFlatImage };
}
