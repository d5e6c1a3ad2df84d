import type { Clock } from '../../src/domain/time';
import type { PdfRenderer } from '../../src/services/capture/pdf-renderer';
import type { SharedFiles } from '../../src/services/capture/shared-files';
import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import { createBrowserPhotoPicker } from './browser-photo-picker';
import { createCanvasImageEditor } from './canvas-image-editor';
import { createSampleCamera } from './sample-camera';
import { createSampleImages } from './sample-images';

export function createDevCaptureServices({
  clock,
  fileSystem,
}: {
  clock: Clock;
  fileSystem: InMemoryFileSystem;
}) {
  const sampleImages = createSampleImages(clock, fileSystem);
  const sharedFiles: SharedFiles = { takeFiles: async () => [] };
  // The preview has no PDF renderer, so every PDF becomes the sample phone bill.
  const pdfRenderer: PdfRenderer = {
    countPages: async () => 1,
    renderPage: () => sampleImages.createPage('phone-bill'),
  };
  return {
    camera: createSampleCamera(sampleImages),
    photoPicker: createBrowserPhotoPicker(fileSystem, sampleImages),
    imageEditor: createCanvasImageEditor(fileSystem),
    sharedFiles,
    pdfRenderer,
    sampleImages,
  };
}
