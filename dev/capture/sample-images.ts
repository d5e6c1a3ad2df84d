import type { Clock } from '../../src/domain/time';
import type { ImageFile } from '../../src/services/image-store';
import type { InMemoryFileSystem } from '../files/in-memory-file-system';
import { renderSample } from '../samples/render-sample';
import { listSampleDocuments } from '../samples/sample-documents';
import { decodeBitmap, drawJpeg } from './draw-jpeg';

const PHOTO_SIZE = { width: 1800, height: 2400 };
export const DESK_COLOR = '#5B4A3C';
const TILT_DEGREES = -3;

export interface SampleImages {
  listIds(): string[];
  /** Returns the sample as a flat page. */
  createPage(sampleId: string): Promise<ImageFile>;
  /** Returns the sample lying askew on a desk. */
  createPhoto(sampleId: string): Promise<ImageFile>;
}

export function createSampleImages(clock: Clock, fileSystem: InMemoryFileSystem): SampleImages {
  const listSamples = () => listSampleDocuments(clock.getNow().date);

  function renderSampleById(sampleId: string) {
    const sample = listSamples().find(({ id }) => id === sampleId);
    if (!sample) throw new Error(`No sample exists with sampleId ${sampleId}`);
    return renderSample(sample);
  }

  return {
    listIds: () => listSamples().map(({ id }) => id),
    async createPage(sampleId) {
      const { jpegBytes, width, height } = await renderSampleById(sampleId);
      return { uri: fileSystem.addFile(`${sampleId}.jpg`, jpegBytes), width, height };
    },
    async createPhoto(sampleId) {
      const { jpegBytes, width, height } = await renderSampleById(sampleId);
      const transform = new DOMMatrix()
        .translate(PHOTO_SIZE.width / 2, PHOTO_SIZE.height / 2)
        .rotate(TILT_DEGREES)
        .translate(-width / 2, -height / 2);
      const bitmap = await decodeBitmap(jpegBytes);
      return drawJpeg(fileSystem, bitmap, { size: PHOTO_SIZE, transform, background: DESK_COLOR });
    },
  };
}
