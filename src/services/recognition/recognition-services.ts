import type { TextRecognizer } from './text-recognizer';

export interface RecognitionServices {
  textRecognizer: TextRecognizer;
}
