import type { CaptureServices } from '../../services/capture/capture-services';
import { platformCamera } from './platform-camera';
import { platformImageEditor } from './platform-image-editor';
import { platformPdfRenderer } from './platform-pdf-renderer';
import { platformPhotoPicker } from './platform-photo-picker';
import { platformSharedFiles } from './platform-shared-files';

export function createPlatformCaptureServices(): CaptureServices {
  return {
    camera: platformCamera,
    photoPicker: platformPhotoPicker,
    sharedFiles: platformSharedFiles,
    imageEditor: platformImageEditor,
    pdfRenderer: platformPdfRenderer,
  };
}
