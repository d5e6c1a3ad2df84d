import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { pageScannerModule } from '../../../modules/page-scanner';
import type { ImageEditor } from '../../services/capture/image-editor';
import { detectFullStorage } from '../files/detect-full-storage';
import { saveManipulatedImage } from '../files/save-manipulated-image';
import { rethrowNativeError } from './native-errors';
import { writeCaptureFile } from './write-capture-file';

const JPEG_QUALITY = 0.9;

export const platformImageEditor: ImageEditor = {
  readSize: (uri) => pageScannerModule.readImageSize(uri).catch(rethrowNativeError),

  normalizeImage: (uri, maxSide) =>
    writeCaptureFile('jpg', (file) => pageScannerModule.normalizeImage(uri, maxSide, file.uri)),

  rotateImage: (uri, degrees) =>
    saveManipulatedImage(ImageManipulator.manipulate(uri).rotate(degrees), JPEG_QUALITY).catch(
      (error: unknown) => {
        throw detectFullStorage(error);
      },
    ),

  correctPerspective: (uri, corners, { width, height }) =>
    writeCaptureFile('jpg', (file) =>
      pageScannerModule.correctPerspective(uri, corners, width, height, file.uri),
    ),

  detectCorners: Platform.OS === 'ios' ? (uri) => pageScannerModule.detectCorners(uri) : null,
};
