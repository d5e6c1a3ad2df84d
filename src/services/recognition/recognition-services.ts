import type { ImageDecoder } from './image-decoder';
import type { TextRecognizer } from './text-recognizer';

export interface RecognitionServices {
  textRecognizer: TextRecognizer;
  imageDecoder: ImageDecoder;
}
