import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { ImageManipulator } from 'expo-image-manipulator';

import type { ImageStore } from '../../services/image-store';
import { detectFullStorage } from './detect-full-storage';
import { saveManipulatedImage } from './save-manipulated-image';

const THUMBNAIL_WIDTH = 360;
const THUMBNAIL_QUALITY = 0.7;

async function createThumbnail(image: File, destination: File): Promise<void> {
  const context = ImageManipulator.manipulate(image.uri).resize({ width: THUMBNAIL_WIDTH });
  const { uri } = await saveManipulatedImage(context, THUMBNAIL_QUALITY);
  await new File(uri).move(destination, { overwrite: true });
}

export function createPlatformImageStore(): ImageStore {
  const imageDirectory = new Directory(Paths.document, 'pages');
  const thumbnailDirectory = new Directory(Paths.document, 'thumbnails');
  imageDirectory.create({ idempotent: true });
  thumbnailDirectory.create({ idempotent: true });
  const writtenFileNames = new Set<string>();

  const getImage = (fileName: string) => new File(imageDirectory, fileName);
  const getThumbnail = (fileName: string) => new File(thumbnailDirectory, fileName);

  function deleteImage(fileName: string): void {
    for (const file of [getThumbnail(fileName), getImage(fileName)]) {
      if (file.exists) file.delete();
    }
  }

  /** Writes under a temporary name and renames last, so that an interrupted write leaves no partial image. */
  async function storeImage(
    fileName: string,
    writeFile: (file: File) => void | Promise<void>,
  ): Promise<void> {
    const partialFileName = `partial-${fileName}`;
    writtenFileNames.add(fileName).add(partialFileName);
    try {
      await writeFile(getImage(partialFileName));
      await createThumbnail(getImage(partialFileName), getThumbnail(fileName));
      await getImage(partialFileName).move(getImage(fileName), { overwrite: true });
    } catch (error) {
      throw detectFullStorage(error);
    } finally {
      deleteImage(partialFileName);
    }
  }

  /** Includes the thumbnails, because a restart just before the rename leaves one without an image. */
  async function listEarlierFileNames(): Promise<string[]> {
    // `Directory.list` would block the JavaScript thread while it creates a native object for each file.
    const listings = await Promise.all(
      [imageDirectory, thumbnailDirectory].map(({ uri }) => readDirectoryAsync(uri)),
    );
    return [...new Set(listings.flat())].filter((fileName) => !writtenFileNames.has(fileName));
  }

  return {
    addImage: (fileName, sourceUri) =>
      storeImage(fileName, (file) => new File(sourceUri).copy(file, { overwrite: true })),
    writeImage: (fileName, bytes) => storeImage(fileName, (file) => file.write(bytes)),
    readImage: (fileName) => getImage(fileName).bytes(),
    hasImage: (fileName) => getImage(fileName).exists,
    getImageUri: (fileName) => getImage(fileName).uri,
    getThumbnailUri: (fileName) => getThumbnail(fileName).uri,
    deleteImage,
    listEarlierFileNames,
  };
}
