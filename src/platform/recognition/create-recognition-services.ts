import { Platform } from 'react-native';

import { pageScannerModule } from '../../../modules/page-scanner';
import { textRecognizerModule } from '../../../modules/text-recognizer';
import { createTesseractRecognizer } from '../../recognition/engines/create-tesseract-recognizer';
import { createVisionRecognizer } from '../../recognition/engines/create-vision-recognizer';
import type { RecognitionServices } from '../../services/recognition/recognition-services';
import type { TextRecognizer } from '../../services/recognition/text-recognizer';

function createTextRecognizer(): TextRecognizer {
  if (Platform.OS === 'ios') {
    return createVisionRecognizer({
      listLanguageTags: () => textRecognizerModule.listVisionLanguages(),
      recognizeText: ({ pixels, width, height }, languageTags) =>
        textRecognizerModule.runVision(pixels, width, height, languageTags),
    });
  }
  return createTesseractRecognizer(({ pixels, width, height }, modelName, pageSegmentationMode) =>
    textRecognizerModule.runTesseract(pixels, width, height, modelName, pageSegmentationMode),
  );
}

export function createPlatformRecognitionServices(): RecognitionServices {
  return {
    textRecognizer: createTextRecognizer(),
    imageDecoder: {
      async decodeImage(uri, transform) {
        const pixels = await pageScannerModule.decodeGrayPixels(uri, transform);
        return { width: transform.width, height: transform.height, pixels };
      },
    },
  };
}
