import type { RecognizedLine } from '../../../src/domain/recognized-line';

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

export function createFakeRecognitionServices() {
  const queuedPages: RecognizedLine[][] = [];
  const linesByUri = new Map<string, RecognizedLine[]>();
  let shouldFailNextPage = false;
  let nextPageRelease: Promise<void> | undefined;

  return {
    textRecognizer: {
      enqueuePage(lines: string[] | RecognizedLine[]) {
        queuedPages.push(layOutLines(lines));
      },
      failNextPage() {
        shouldFailNextPage = true;
      },
      holdNextPage() {
        let release = () => {};
        nextPageRelease = new Promise((resolve) => (release = resolve));
        return release;
      },
      async recognizeLines(uri: string) {
        if (shouldFailNextPage) {
          shouldFailNextPage = false;
          throw new Error('Text recognition failed');
        }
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
