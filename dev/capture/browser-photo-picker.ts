import { CaptureError } from '../../src/domain/capture/capture-problem';
import type { PhotoPicker } from '../../src/services/capture/photo-picker';
import { chooseBrowserFiles } from '../files/browser-file-dialogs';
import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import { chooseOption } from './choose-option';
import type { SampleImages } from './sample-images';

/** Offers the user's own photos and the samples. */
export function createBrowserPhotoPicker(fileSystem: InMemoryFileSystem, samples: SampleImages) {
  async function choosePhotoUris(): Promise<string[]> {
    const sampleIds = samples.listIds();
    const optionIndex = await chooseOption('Choose your own photos, or try a sample.', [
      'Choose my own photos',
      ...sampleIds.map((id) => id.replaceAll('-', ' ')),
    ]);
    if (optionIndex === null) return [];
    const sampleId = sampleIds[optionIndex - 1];
    if (sampleId === undefined) return chooseBrowserFiles(fileSystem, { accept: 'image/*', multiple: true });
    return [(await samples.createPage(sampleId)).uri];
  }

  const picker: PhotoPicker & { isAccessGranted: boolean } = {
    isAccessGranted: true,
    async pickPhotos() {
      if (!picker.isAccessGranted) throw new CaptureError('photo_access_denied');
      return (await choosePhotoUris()).map((uri) => ({ uri, mimeType: 'image/*' }));
    },
    async cropPhoto() {
      await chooseOption('The system cropper opens here on a phone. In the preview, use Corners.', ['OK']);
      return null;
    },
  };
  return picker;
}
