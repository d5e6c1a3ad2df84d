import { CaptureError } from '../../domain/capture/capture-problem';
import { MAX_PAGE_COUNT } from '../../domain/document';

export function assertPageCount(pageCount: number): void {
  if (pageCount < 1) throw new RangeError(`pageCount must be at least 1, got ${pageCount}`);
  if (pageCount > MAX_PAGE_COUNT) throw new CaptureError('page_limit');
}
