import { type Language, LANGUAGES } from '../../../src/domain/language';
import type { RecognizedLine } from '../../../src/domain/recognized-line';
import type { GrayImage } from '../../../src/services/recognition/gray-image';
import type { EngineCapabilities } from '../../../src/services/recognition/text-recognizer';

const MIN_ROW_COUNT = 20;

function layOutLines(lines: (string | RecognizedLine)[]): RecognizedLine[] {
  const rowPitch = 0.9 / Math.max(lines.length, MIN_ROW_COUNT);
  return lines.map((line, index) =>
    typeof line === 'string'
      ? {
          text: line,
          confidence: 0.95,
          boundingBox: { x: 0.1, y: 0.05 + index * rowPitch, width: 0.8, height: rowPitch * 0.6 },
        }
      : line,
  );
}

/** A faultless engine that returns canned lines, with a decoder that opens no file. */
export function createFakeRecognitionServices() {
  const queuedPages: RecognizedLine[][] = [];
  const urisByImage = new WeakMap<GrayImage, string>();
  const linesByUri = new Map<string | undefined, RecognizedLine[]>();
  let languages: Language[] = [...LANGUAGES];
  let shouldFailNextPage = false;
  let nextPageRelease: Promise<void> | undefined;

  return {
    imageDecoder: {
      async decodeImage(uri: string) {
        const image = { width: 1, height: 1, pixels: new Uint8Array(1) };
        urisByImage.set(image, uri);
        return image;
      },
    },

    textRecognizer: {
      /** Sets the lines of the next image that has not been recognized before. */
      enqueuePage(lines: string[] | RecognizedLine[]) {
        queuedPages.push(layOutLines(lines));
      },

      failNextPage() {
        shouldFailNextPage = true;
      },

      /** Makes the next page wait until the returned function is called. */
      holdNextPage() {
        let release = () => {};
        nextPageRelease = new Promise((resolve) => (release = resolve));
        return release;
      },

      setLanguages(supportedLanguages: Language[]) {
        languages = supportedLanguages;
      },

      async getCapabilities(): Promise<EngineCapabilities> {
        return { languages, preferredLayout: 'page', reliableDigitScripts: ['ascii', 'arabic'] };
      },

      async recognizeLines(image: GrayImage) {
        if (shouldFailNextPage) {
          shouldFailNextPage = false;
          throw new Error('Text recognition failed');
        }
        const uri = urisByImage.get(image);
        const lines = linesByUri.get(uri) ?? queuedPages.shift() ?? [];
        linesByUri.set(uri, lines);
        const release = nextPageRelease;
        nextPageRelease = undefined;
        await release;
        return lines;
      },
    },
  };
}
