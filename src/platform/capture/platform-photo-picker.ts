import { applicationId } from 'expo-application';
import { Platform } from 'react-native';
import { clean, type Image, openCropper, openPicker } from 'react-native-image-crop-picker';

import type { PhotoPicker } from '../../services/capture/photo-picker';
import type { IncomingFile } from '../../services/capture/shared-files';
import { platformTemporaryFiles } from '../files/platform-temporary-files';
import { getErrorCode } from '../get-error-code';
import { copyIncomingFiles } from './copy-incoming-files';
import { rethrowNativeError } from './native-errors';

/** The library returns an unescaped path, with a `file://` prefix on Android only. */
function toFileUri(path: string): string {
  const segments = path.replace(/^file:\/\//, '').split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

async function deleteLibraryCopies(files: readonly IncomingFile[]): Promise<void> {
  if (Platform.OS === 'ios') return clean();
  // Before Android 10 the library can return the user's own photo, which lies outside the app's directories.
  const copies = files.filter(({ uri }) => uri.includes(`/${applicationId}/`));
  for (const { uri } of copies) platformTemporaryFiles.deleteFile(uri);
}

/** Returns our own copies of the images of `selection`, or none when the user cancels. */
async function receiveSelection(selection: Promise<Image | Image[]>): Promise<IncomingFile[]> {
  const images = await selection.catch((error: unknown) =>
    getErrorCode(error) === 'E_PICKER_CANCELLED' ? null : rethrowNativeError(error),
  );
  if (images === null) return [];
  const files = [images].flat().map(({ path, mime }) => ({ uri: toFileUri(path), mimeType: mime }));
  try {
    return await copyIncomingFiles(files);
  } finally {
    await deleteLibraryCopies(files);
  }
}

export const platformPhotoPicker: PhotoPicker = {
  // No compression option or `forceJpg`: with one, the library decodes each photo at full size. The image editor reads HEIC.
  pickPhotos: (maxCount) =>
    receiveSelection(openPicker({ mediaType: 'photo', multiple: true, maxFiles: maxCount })),

  async cropPhoto({ uri, width, height }, labels) {
    const [file] = await receiveSelection(
      openCropper({
        mediaType: 'photo',
        path: uri,
        // iOS fits the result into this size, which defaults to 200 pixels. Android would stretch it to this size.
        ...(Platform.OS === 'ios' && { width, height }),
        freeStyleCropEnabled: true,
        cropperToolbarTitle: labels.title,
        cropperChooseText: labels.confirm,
        cropperCancelText: labels.cancel,
      }),
    );
    return file?.uri ?? null;
  },
};
