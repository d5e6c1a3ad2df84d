import { type Language, LANGUAGES } from '../../domain/language';
import type { GrayImage, Size } from '../../services/recognition/gray-image';
import type { EngineLine, TextRecognizer } from '../../services/recognition/text-recognizer';
import { toBoundingBox, uniteBoxes } from '../image/box';

/** In fractions of the image size, with the origin at the bottom left. */
interface VisionPoint {
  x: number;
  y: number;
}

/** A `VNRecognizedTextObservation`. Its corners are named relative to the text, not to the image. */
export interface VisionObservation {
  text: string;
  confidence: number;
  topLeft: VisionPoint;
  topRight: VisionPoint;
  bottomRight: VisionPoint;
  bottomLeft: VisionPoint;
}

export interface VisionApi {
  /** Returns tags such as `en-US` and `ar-SA`. */
  listLanguageTags(): Promise<string[]>;
  recognizeText(image: GrayImage, languageTags: string[]): Promise<VisionObservation[]>;
}

/** Vision reports little else than 0.3, 0.5 and 1, and gives 0.5 to many correct lines. */
const MIN_USABLE_VISION_CONFIDENCE = 0.5;
const USABLE_CONFIDENCE = 0.8;

function toEngineLine(observation: VisionObservation, size: Size): EngineLine {
  const { text, confidence, topLeft, topRight, bottomRight, bottomLeft } = observation;
  const corners = [topLeft, topRight, bottomRight, bottomLeft].map((point) => {
    const [x, y] = [point.x * size.width, (1 - point.y) * size.height];
    return { left: x, right: x, top: y, bottom: y };
  });
  const angle = Math.atan2((topLeft.y - topRight.y) * size.height, (topRight.x - topLeft.x) * size.width);
  return {
    text,
    confidence:
      confidence < MIN_USABLE_VISION_CONFIDENCE ? confidence : Math.max(confidence, USABLE_CONFIDENCE),
    boundingBox: toBoundingBox(uniteBoxes(corners), size),
    angleDegrees: (angle * 180) / Math.PI,
  };
}

function findLanguageTag(languageTags: string[], language: Language): string | undefined {
  return languageTags.find((tag) => tag.startsWith(`${language}-`));
}

/** Adapts Apple's Vision framework. Its languages depend on the system version. */
export function createVisionRecognizer(vision: VisionApi): TextRecognizer {
  return {
    async getCapabilities() {
      const supportedTags = await vision.listLanguageTags();
      return {
        languages: LANGUAGES.filter((language) => findLanguageTag(supportedTags, language)),
        preferredLayout: 'page',
        reliableDigitScripts: ['ascii'],
      };
    },

    async recognizeLines(image, language) {
      const supportedTags = await vision.listLanguageTags();
      // The first tag selects the model. English after it keeps the Latin words of a bilingual line.
      const tags = [...new Set<Language>([language, 'en'])].flatMap(
        (code) => findLanguageTag(supportedTags, code) ?? [],
      );
      const observations = await vision.recognizeText(image, tags);
      return observations.map((observation) => toEngineLine(observation, image));
    },
  };
}
