import type { DocumentReviewReason } from '../domain/document';
import type { AnalysisOptions } from './analyze-pages';
import { findMissingValueReasons } from './assess-document';
import type { DocumentFacts } from './document-facts';
import { getDocumentType } from './document-types/document-types';
import { printsDeadline } from './extraction/dates/prints-deadline';
import type { ParsedDocument } from './parse-pages';

/** Three letters or digits in a row, which specks and rules on a blank page do not give. */
const READABLE_TEXT = /[\p{L}\d]{3}/u;

/** Returns the reasons to review a recognized document that concern no single field. */
export function findReviewReasons(
  facts: DocumentFacts,
  document: ParsedDocument,
  options: AnalysisOptions,
): DocumentReviewReason[] {
  if (!document.lines.some((line) => READABLE_TEXT.test(line.folded))) return ['no_text'];
  const { category, subtype, fields } = facts;
  const reasons = new Set(findMissingValueReasons(facts));
  if (options.unsupportedLanguages?.includes(document.origin.language)) reasons.add('unsupported_language');
  if (category === 'other' && subtype === null && !options.category) reasons.add('unknown_category');
  const hasDeadline = fields.some(({ key }) => key === 'due_date' || key === 'expiry_date');
  if (!hasDeadline && printsDeadline(document, getDocumentType(category, subtype)))
    reasons.add('missing_date');
  return [...reasons];
}
