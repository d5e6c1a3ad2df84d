import type { PaidServices } from '../../services/paid/paid-services';
import { platformTextSharing } from './platform-text-sharing';

export function createPlatformPaidServices(): PaidServices {
  return { textSharing: platformTextSharing };
}
