import type { Language } from '../../domain/language';
import type { GrayImage } from '../../services/recognition/gray-image';
import type { ImageLayout } from '../../services/recognition/text-recognizer';
import { getWidth, type Span, toPixelBox } from '../image/box';
import { cropColumns, padImage } from '../image/edit-image';
import { stretchImage } from '../image/resize-image';
import type { Segment } from '../layout/draw-segment';
import type { RecognitionJob } from '../recognition-job';
import { clampValue, sortBy } from '../statistics';
import type { Word } from './word';

/** A way to present a line to the engine. Different ways make different mistakes. */
interface Presentation {
  layout: ImageLayout;
  widthScale: number;
}

export const PLAIN: Presentation = { layout: 'raw_line', widthScale: 1 };
export const STRETCHED: Presentation = { layout: 'raw_line', widthScale: 1.3 };
export const REALIGNED: Presentation = { layout: 'line', widthScale: 1 };

// White margins in line heights. The engine reads a wide margin beside a raw line as punctuation.
const RAW_LINE_MARGINS_Y: Record<Language, number> = { en: 0.12, ar: 0.2, fa: 0.2 };
const RAW_LINE_MARGIN_X = 0.06;
const LINE_MARGIN = 0.3;
/** The engine's word boxes fall short of the glyphs by up to this many line heights. */
const MAX_BOX_ERROR = 0.35;

type LineImage = Pick<Segment, 'image' | 'widthCorrection'>;

/** Returns the words in `span` of `line`, from left to right. */
export type ReadWords = (
  line: LineImage,
  span: Span,
  language: Language,
  presentation?: Presentation,
) => Promise<Word[]>;

/** Makes neighbouring `words`, ordered from left to right, meet in the middle of a gap of up to twice `maxError`. */
function closeGaps(words: Word[], span: Span, maxError: number): Word[] {
  const getBoundary = (previous: Word, next: Word) => (Math.min(previous.right, next.left) + next.left) / 2;
  return words.map((word, index) => {
    const [previous, next] = [words[index - 1], words[index + 1]];
    return {
      ...word,
      left: Math.round(Math.max(word.left - maxError, previous ? getBoundary(previous, word) : span.left)),
      right: Math.round(Math.min(word.right + maxError, next ? getBoundary(word, next) : span.right)),
    };
  });
}

/** Returns a `ReadWords` that never repeats a reading, so probing a segment first costs nothing extra. */
export function createWordReader({ textRecognizer, checkpoint }: RecognitionJob): ReadWords {
  async function readWords(line: LineImage, span: Span, language: Language, presentation: Presentation) {
    await checkpoint();
    const { image } = line;
    const { layout } = presentation;
    const widthScale = presentation.widthScale * (language === 'en' ? line.widthCorrection : 1);
    const paddingY = Math.round(
      image.height * (layout === 'line' ? LINE_MARGIN : RAW_LINE_MARGINS_Y[language]),
    );
    const paddingX = layout === 'line' ? paddingY : Math.round(image.height * RAW_LINE_MARGIN_X);
    const input = padImage(stretchImage(cropColumns(image, span), widthScale), paddingX, paddingY);
    const toSourceX = (x: number) => span.left + clampValue((x - paddingX) / widthScale, 0, getWidth(span));
    const lines = await textRecognizer.recognizeLines(input, language, layout);
    await checkpoint();
    const words = lines
      .flatMap((line) => line.words ?? [line])
      .filter((word) => word.text !== '')
      .map(({ text, confidence, boundingBox }) => {
        const { left, right } = toPixelBox(boundingBox, input);
        return { text, confidence, left: toSourceX(left), right: toSourceX(right) };
      });
    return closeGaps(
      sortBy(words, (word) => word.left),
      span,
      MAX_BOX_ERROR * image.height,
    );
  }

  const readingsByImage = new WeakMap<GrayImage, Record<string, Promise<Word[]>>>();
  return (line, span, language, presentation = PLAIN) => {
    const readings = readingsByImage.get(line.image) ?? {};
    readingsByImage.set(line.image, readings);
    const key = JSON.stringify([span.left, span.right, language, presentation]);
    return (readings[key] ??= readWords(line, span, language, presentation));
  };
}
