/** A fake image or PDF is a JSON file. Operations carry an image's `name` along, so a test can follow a page. */
import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import { CaptureError, type CaptureProblem } from '../../../src/domain/capture/capture-problem';
import type { ImageFile } from '../../../src/services/image-store';

export interface FakeImage {
  name: string;
  width: number;
  height: number;
}

export interface FakePdf {
  pageCount: number;
  isLocked?: boolean;
}

/** A file outside the app, before it is picked or shared. */
export interface FakeFile {
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

const encodeJson = (value: unknown) => new TextEncoder().encode(JSON.stringify(value));

export function buildPhoto(values: Partial<FakeImage> = {}): FakeFile {
  return {
    mimeType: 'image/jpeg',
    bytes: encodeJson({ name: 'photo', width: 1200, height: 1600, ...values }),
  };
}

export function buildPdf(pdf: FakePdf): FakeFile {
  return { mimeType: 'application/pdf', bytes: encodeJson(pdf) };
}

export function buildDamagedFile(mimeType: string): FakeFile {
  return { mimeType, bytes: new Uint8Array([0]) };
}

export function parseFakeFile<Content>(bytes: Uint8Array, problem: CaptureProblem): Content {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw new CaptureError(problem, { cause });
  }
}

export function readFakeImage(fileSystem: InMemoryFileSystem, uri: string): FakeImage {
  return parseFakeFile(fileSystem.readFile(uri), 'undecodable_image');
}

export function writeFakeImage(fileSystem: InMemoryFileSystem, values: Partial<FakeImage> = {}): ImageFile {
  const uri = fileSystem.addFile('image.jpg', buildPhoto(values).bytes);
  const { width, height } = readFakeImage(fileSystem, uri);
  return { uri, width, height };
}
