import type { Language } from '../../domain/language';
import type { RecognizedLine } from '../../domain/recognized-line';
import type { GrayImage } from './gray-image';

type DigitScript = 'ascii' | 'arabic';

/**
 * What an image shows: a whole page, or one line of text. `raw_line` skips the engine's own search for the
 * baseline, which often fails on a short or Arabic line.
 */
export type ImageLayout = 'page' | 'line' | 'raw_line';

export interface EngineCapabilities {
  languages: Language[];
  /** `page` when the engine finds the text in a photo well, `line` when it needs each line cut out. */
  preferredLayout: 'page' | 'line';
  /** The digits that need no second reading. `arabic` covers Arabic-Indic and Persian digits. */
  reliableDigitScripts: DigitScript[];
}

export interface EngineLine extends RecognizedLine {
  /** Present when the engine locates single words. */
  words?: RecognizedLine[];
  /** The clockwise angle of the line in the image. Present when the engine reads rotated text. */
  angleDegrees?: number;
}

/** The on-device recognition engine. */
export interface TextRecognizer {
  getCapabilities(): Promise<EngineCapabilities>;
  /** Returns the lines of `image` in no particular order. Calls may overlap. */
  recognizeLines(image: GrayImage, language: Language, layout: ImageLayout): Promise<EngineLine[]>;
}
