import type { Services } from '../../services/services';
import { analyzeDocument, type AnalyzeDocumentOptions } from './analyze-document';
import { assertNotAborted } from './assert-not-aborted';
import { discardDraft } from './discard-draft';
import { getDocumentContents } from './get-document-contents';
import { findDuplicate } from './related/find-duplicate';
import { findFollowUp, type FollowUp } from './related/find-follow-up';
import { saveDraftForReview } from './save-draft-for-review';
import { saveProcessingResult } from './save-processing-result';

interface ProcessingOptions extends AnalyzeDocumentOptions {
  /** Asked before saving a draft that repeats the document `originalId`. Without it, every draft is saved. */
  shouldKeepDuplicate?: (originalId: string) => Promise<boolean>;
}

export type ProcessingOutcome =
  | { status: 'saved'; followUp: FollowUp | null }
  | { status: 'discarded_duplicate'; originalId: string }
  | { status: 'cancelled' }
  | { status: 'failed'; error: unknown };

async function analyzeAndSave(
  services: Services,
  documentId: string,
  options: ProcessingOptions,
): Promise<ProcessingOutcome> {
  const { addedImages = [], signal, shouldKeepDuplicate } = options;
  const contents = getDocumentContents(services.database, documentId);
  const isDraft = contents.document.status === 'processing';
  const result = await analyzeDocument(services, contents, options);
  assertNotAborted(signal);

  if (isDraft && shouldKeepDuplicate) {
    const original = findDuplicate(services.database, result.analysis);
    if (original && !(await shouldKeepDuplicate(original.id))) {
      discardDraft(services, documentId);
      return { status: 'discarded_duplicate', originalId: original.id };
    }
  }

  await saveProcessingResult(services, documentId, result, signal);
  const hasNewPages = isDraft || addedImages.length > 0;
  return { status: 'saved', followUp: hasNewPages ? findFollowUp(services.database, documentId) : null };
}

/**
 * Analyzes a draft or a saved document and stores the result. After a failure, a draft is saved for review and a
 * saved document is unchanged. Once `options.signal` is aborted nothing is written: the caller discards the draft.
 */
export async function processDocument(
  services: Services,
  documentId: string,
  options: ProcessingOptions = {},
): Promise<ProcessingOutcome> {
  try {
    return await analyzeAndSave(services, documentId, options);
  } catch (error) {
    if (options.signal?.aborted) return { status: 'cancelled' };
    services.logger.logError('processDocument', error);
    saveDraftForReview(services, documentId, 'processing_failed');
    return { status: 'failed', error };
  }
}
