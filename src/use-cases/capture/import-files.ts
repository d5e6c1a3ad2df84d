import { CaptureError, type CaptureProblem, findCaptureProblem } from '../../domain/capture/capture-problem';
import { MAX_IMAGE_MEGAPIXELS, MAX_PAGE_SIDE } from '../../domain/capture/image-limits';
import { PDF_MIME_TYPE } from '../../services/capture/pdf-renderer';
import type { IncomingFile } from '../../services/capture/shared-files';
import type { ImageFile } from '../../services/image-store';
import type { Services } from '../../services/services';
import type { CaptureSession } from './capture-session';
import { createCapturedPage } from './captured-page';

async function decodeImage({ imageEditor }: Services, uri: string): Promise<ImageFile> {
  const { width, height } = await imageEditor.readSize(uri);
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) throw new CaptureError('image_too_large');
  return imageEditor.normalizeImage(uri, MAX_PAGE_SIDE);
}

async function importFile(services: Services, session: CaptureSession, { uri, mimeType }: IncomingFile) {
  async function addPage(createImage: () => Promise<ImageFile>): Promise<void> {
    if (session.getRemainingCapacity() === 0) throw new CaptureError('page_limit');
    session.savePage(createCapturedPage(services.generateId(), 'import', await createImage()));
  }

  if (mimeType === PDF_MIME_TYPE) {
    const pageCount = await services.pdfRenderer.countPages(uri);
    if (pageCount === 0) throw new CaptureError('damaged_pdf');
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      await addPage(() => services.pdfRenderer.renderPage(uri, pageIndex, MAX_PAGE_SIDE));
    }
  } else if (mimeType.startsWith('image/')) {
    await addPage(() => decodeImage(services, uri));
  } else {
    throw new CaptureError('unsupported_file');
  }
}

/**
 * Adds the pages of `files` to `session`, one at a time, and deletes `files`. A file that cannot be imported does
 * not stop the others. Returns the distinct problems.
 */
export async function importFiles(
  services: Services,
  session: CaptureSession,
  files: readonly IncomingFile[],
): Promise<CaptureProblem[]> {
  const problems = new Set<CaptureProblem>();
  try {
    for (const file of files) {
      await importFile(services, session, file).catch((error: unknown) => {
        const problem = findCaptureProblem(error);
        if (!problem) throw error;
        problems.add(problem);
      });
    }
  } finally {
    for (const { uri } of files) services.temporaryFiles.deleteFile(uri);
  }
  return [...problems];
}
