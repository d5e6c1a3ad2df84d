import type { RecognizedLine } from '../../domain/recognized-line';

export interface TextRecognizer {
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
