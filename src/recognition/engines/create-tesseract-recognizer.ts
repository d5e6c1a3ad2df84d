import { type Language, LANGUAGES } from '../../domain/language';
import type { GrayImage } from '../../services/recognition/gray-image';
import type { ImageLayout, TextRecognizer } from '../../services/recognition/text-recognizer';
import { type Box, toBoundingBox, uniteBoxes } from '../image/box';
import { sumBy } from '../statistics';

export const TESSERACT_MODEL_NAMES: Record<Language, string> = { en: 'eng', ar: 'ara', fa: 'fas' };
const PAGE_SEGMENTATION_MODES: Record<ImageLayout, number> = { page: 6, line: 7, raw_line: 13 };
const MAX_CONFIDENCE = 100;
/** Tesseract marks each change of direction with U+200E or U+200F. */
const DIRECTION_MARKS = /[\u200e\u200f]/g;

export interface TesseractWord extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** Runs Tesseract and returns the words of each line. */
type RunTesseract = (
  image: GrayImage,
  modelName: string,
  pageSegmentationMode: number,
) => Promise<TesseractWord[][]>;

/** Adapts a build of Tesseract: Tesseract4Android on the phone, tesseract.js elsewhere. */
export function createTesseractRecognizer(runTesseract: RunTesseract): TextRecognizer {
  return {
    getCapabilities: async () => ({
      languages: [...LANGUAGES],
      preferredLayout: 'line',
      reliableDigitScripts: ['ascii'],
    }),

    async recognizeLines(image, language, layout) {
      const lines = await runTesseract(
        image,
        TESSERACT_MODEL_NAMES[language],
        PAGE_SEGMENTATION_MODES[layout],
      );
      return lines
        .filter((line) => line.length > 0)
        .map((line) => {
          const words = line.map((word) => ({
            text: word.text.replace(DIRECTION_MARKS, '').trim(),
            confidence: word.confidence / MAX_CONFIDENCE,
            boundingBox: toBoundingBox(word, image),
          }));
          return {
            text: words.map((word) => word.text).join(' '),
            confidence: sumBy(words, (word) => word.confidence) / words.length,
            boundingBox: toBoundingBox(uniteBoxes(line), image),
            words,
          };
        });
    },
  };
}
