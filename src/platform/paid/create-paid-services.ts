import type { PaidServices } from '../../services/paid/paid-services';

export function createPlatformPaidServices(): PaidServices {
  return {};
}
