import { CaptureError, type CaptureProblem } from '../../domain/capture/capture-problem';
import { getErrorCode } from '../get-error-code';

const PROBLEMS_BY_CODE = new Map<unknown, CaptureProblem>([
  // modules/page-scanner
  ['ERR_UNDECODABLE_IMAGE', 'undecodable_image'],
  ['ERR_LOCKED_PDF', 'locked_pdf'],
  ['ERR_DAMAGED_PDF', 'damaged_pdf'],
  // react-native-image-crop-picker
  ['E_NO_LIBRARY_PERMISSION', 'photo_access_denied'],
  ['E_NO_IMAGE_DATA_FOUND', 'undecodable_image'],
  ['E_CANNOT_SAVE_IMAGE', 'storage_full'],
]);

/** Throws the CaptureError for the code of `error`, or `error` itself when the code has none. */
export function rethrowNativeError(error: unknown): never {
  const problem = PROBLEMS_BY_CODE.get(getErrorCode(error));
  throw problem ? new CaptureError(problem, { cause: error }) : error;
}
