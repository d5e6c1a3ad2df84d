import type { BoundingBox } from '../../../src/domain/recognized-line';
import type { VisionApi, VisionObservation } from '../../../src/recognition/engines/create-vision-recognizer';

/** Returns an observation of upright text in `box`, whose origin is at the top left. */
export function buildObservation(text: string, box: BoundingBox, confidence = 1): VisionObservation {
  const [left, right, top, bottom] = [box.x, box.x + box.width, 1 - box.y, 1 - box.y - box.height];
  return {
    text,
    confidence,
    topLeft: { x: left, y: top },
    topRight: { x: right, y: top },
    bottomRight: { x: right, y: bottom },
    bottomLeft: { x: left, y: bottom },
  };
}

/** Answers each request with the next member of `responses`, and records the requests. */
export function createFakeVision(
  responses: VisionObservation[][],
  supportedTags = ['en-US', 'ars-SA', 'ar-SA'],
) {
  const requests: { width: number; height: number; languageTags: string[] }[] = [];
  const vision: VisionApi = {
    listLanguageTags: async () => supportedTags,
    async recognizeText({ width, height }, languageTags) {
      requests.push({ width, height, languageTags });
      return responses[requests.length - 1] ?? [];
    },
  };
  return { ...vision, requests };
}
