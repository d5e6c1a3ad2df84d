import { listDrafts } from '../../database/queries/drafts';
import type { Services } from '../../services/services';
import { saveDraftForReview } from './save-draft-for-review';

/** Saves for review the drafts whose processing an earlier run of the app did not finish. Call it at launch. */
export function recoverDrafts(services: Services): void {
  for (const draft of listDrafts(services.database)) {
    saveDraftForReview(services, draft.id, 'processing_interrupted');
  }
}
