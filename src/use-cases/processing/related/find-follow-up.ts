import type { Database } from '../../../database/database';
import type { Category, Document } from '../../../domain/document';
import { getDocumentContents } from '../get-document-contents';
import { findRenewedDocument } from './find-renewed-document';

/** An offer to make after new pages are saved. */
export type FollowUp = { kind: 'scan_back' } | { kind: 'replace'; olderDocumentId: string };

const CARD_CATEGORIES: readonly Category[] = ['id_card', 'driving_licence', 'bank_card'];

function isTwoSidedCard({ category, subtype }: Document): boolean {
  return CARD_CATEGORIES.includes(category) && subtype !== 'residence_visa';
}

export function findFollowUp(database: Database, documentId: string): FollowUp | null {
  const { document, pages, fields } = getDocumentContents(database, documentId);
  if (isTwoSidedCard(document) && pages.length === 1 && document.reviewReasons.includes('missing_date')) {
    return { kind: 'scan_back' };
  }
  const olderDocument = findRenewedDocument(database, { ...document, fields });
  return olderDocument && { kind: 'replace', olderDocumentId: olderDocument.id };
}
