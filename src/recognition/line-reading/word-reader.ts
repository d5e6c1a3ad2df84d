import type { Language } from '../../domain/language';
import type { GrayImage } from '../../services/recognition/gray-image';
import type { ImageLayout } from '../../services/recognition/text-recognizer';
import { getWidth, type Span, toPixelBox } from '../image/box';
import { cropColumns, padImage } from '../image/edit-image';
import { stretchImage } from '../image/resize-image';
import type { RecognitionJob } from '../recognition-job';
import { clamp, sortBy } from '../statistics';
import type { Word } from './word';

/** A way to present a line to the engine. Different ways make different mistakes. */
export interface Presentation {
  layout: ImageLayout;
  /** The white border, in line heights. */
  margin: number;
  widthScale: number;
}

export const PLAIN: Presentation = { layout: 'line', margin: 0.3, widthScale: 1 };
export const CONDENSED: Presentation = { layout: 'line', margin: 0.3, widthScale: 0.8 };
export const STRETCHED: Presentation = { layout: 'line', margin: 0.3, widthScale: 1.35 };
export const RAW: Presentation = { layout: 'raw_line', margin: 0.1, widthScale: 1.15 };

/** Returns the words in `span` of a line's `image`, from left to right. */
export type ReadWords = (
  image: GrayImage,
  span: Span,
  language: Language,
  presentation?: Presentation,
) => Promise<Word[]>;

/** Returns a `ReadWords` that never repeats a reading, so probing a segment first costs nothing extra. */
export function createWordReader({ textRecognizer, checkpoint }: RecognitionJob): ReadWords {
  const readWords: ReadWords = async (image, span, language, { layout, margin, widthScale } = PLAIN) => {
    await checkpoint();
    const padding = Math.round(margin * image.height);
    const input = padImage(stretchImage(cropColumns(image, span), widthScale), padding);
    const toSourceX = (x: number) =>
      span.left + clamp(Math.round((x - padding) / widthScale), 0, getWidth(span));
    const lines = await textRecognizer.recognizeLines(input, language, layout);
    const words = lines
      .flatMap((line) => line.words ?? [line])
      .filter((word) => word.text !== '')
      .map(({ text, confidence, boundingBox }) => {
        const { left, right } = toPixelBox(boundingBox, input);
        return { text, confidence, left: toSourceX(left), right: toSourceX(right) };
      });
    return sortBy(words, (word) => word.left);
  };

  const readingsByImage = new WeakMap<GrayImage, Record<string, Promise<Word[]>>>();
  return (image, span, language, presentation) => {
    const readings = readingsByImage.get(image) ?? {};
    readingsByImage.set(image, readings);
    const key = JSON.stringify([span.left, span.right, language, presentation]);
    return (readings[key] ??= readWords(image, span, language, presentation));
  };
}
