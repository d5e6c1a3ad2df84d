import { describeDocument } from '../../analysis/describe-document';
import { mergeGeneratedText, type Trilingual } from '../../domain/trilingual';
import { type DocumentState, getFacts, hasEditedStandardRow } from './document-state';

/**
 * Returns the summary to show. When two devices edit different rows, sync keeps both rows but only one device's
 * summary, so the summary of an edited document is generated from its rows again.
 */
export function getCurrentSummary(state: DocumentState): Trilingual {
  const { summary } = state.document;
  return hasEditedStandardRow(state)
    ? mergeGeneratedText(summary, describeDocument(getFacts(state)).summary)
    : summary;
}
