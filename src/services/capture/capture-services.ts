import type { Camera } from './camera';
import type { ImageEditor } from './image-editor';
import type { PdfRenderer } from './pdf-renderer';
import type { PhotoPicker } from './photo-picker';
import type { SharedFiles } from './shared-files';

export interface CaptureServices {
  camera: Camera;
  photoPicker: PhotoPicker;
  sharedFiles: SharedFiles;
  imageEditor: ImageEditor;
  pdfRenderer: PdfRenderer;
}
