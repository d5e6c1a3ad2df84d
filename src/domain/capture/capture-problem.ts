import { isStorageFullError } from '../storage-full-error';

/** The failures of capture that have a message of their own. */
export type CaptureProblem =
  | 'photo_access_denied'
  | 'page_limit'
  | 'undecodable_image'
  | 'image_too_large'
  | 'locked_pdf'
  | 'damaged_pdf'
  | 'unsupported_file'
  | 'storage_full';

export class CaptureError extends Error {
  readonly problem: CaptureProblem;

  constructor(problem: CaptureProblem, options?: ErrorOptions) {
    super(`Capture failed: problem is ${problem}`, options);
    this.name = 'CaptureError';
    this.problem = problem;
  }
}

/** Returns the problem that `error` reports, or null for an unexpected error. */
export function findCaptureProblem(error: unknown): CaptureProblem | null {
  if (error instanceof CaptureError) return error.problem;
  return isStorageFullError(error) ? 'storage_full' : null;
}
