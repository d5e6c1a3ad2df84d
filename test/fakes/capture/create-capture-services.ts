import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import type { IncomingFile } from '../../../src/services/capture/shared-files';
import type { ImageFile } from '../../../src/services/image-store';
import { createFakeCamera } from './fake-camera';
import { type FakeFile, readFakeImage, writeFakeImage } from './fake-image';
import { createFakeImageEditor } from './fake-image-editor';
import { createFakePdfRenderer } from './fake-pdf-renderer';

/** `takeFiles` returns temporary copies of the enqueued files, once. */
function createFileQueue(fileSystem: InMemoryFileSystem) {
  const queuedFiles: FakeFile[] = [];
  return {
    enqueueFiles(...files: FakeFile[]): void {
      queuedFiles.push(...files);
    },
    takeFiles: async (): Promise<IncomingFile[]> =>
      queuedFiles
        .splice(0)
        .map(({ mimeType, bytes }) => ({ mimeType, uri: fileSystem.addFile('incoming', bytes) })),
  };
}

export function createFakeCaptureServices({ fileSystem }: { fileSystem: InMemoryFileSystem }) {
  const photoQueue = createFileQueue(fileSystem);
  return {
    camera: createFakeCamera(fileSystem),
    photoPicker: {
      enqueueFiles: photoQueue.enqueueFiles,
      pickPhotos: photoQueue.takeFiles,
      /** Keeps the upper half. */
      cropPhoto: async ({ uri, height }: ImageFile) =>
        writeFakeImage(fileSystem, { ...readFakeImage(fileSystem, uri), height: height / 2 }).uri,
    },
    sharedFiles: createFileQueue(fileSystem),
    imageEditor: createFakeImageEditor(fileSystem),
    pdfRenderer: createFakePdfRenderer(fileSystem),
  };
}
