import type { TextSharing } from './text-sharing';

export interface PaidServices {
  textSharing: TextSharing;
}
