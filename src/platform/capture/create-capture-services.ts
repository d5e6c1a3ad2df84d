import type { CaptureServices } from '../../services/capture/capture-services';

export function createPlatformCaptureServices(): CaptureServices {
  return {};
}
