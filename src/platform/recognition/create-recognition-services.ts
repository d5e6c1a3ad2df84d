import { requireNativeModule } from 'expo';

import type { RecognitionServices } from '../../services/recognition/recognition-services';
import type { TextRecognizer } from '../../services/recognition/text-recognizer';

export function createPlatformRecognitionServices(): RecognitionServices {
  return { textRecognizer: requireNativeModule<TextRecognizer>('TextRecognizer') };
}
