import { findField } from '../../../analysis/document-facts';
import type { Database } from '../../../database/database';
import { listDocumentsExpiringBefore } from '../../../database/queries/related-documents';
import type { Category, Document } from '../../../domain/document';
import { type ComparableDocument, type ComparableField, compareFields } from './compare-fields';
import { compareHolders, insuresAnotherPerson } from './compare-holders';

const RENEWABLE_CATEGORIES: readonly Category[] = ['passport', 'id_card', 'driving_licence', 'insurance'];

/** These values tell two people with one name apart, and the policies of two cars. */
function isUnchangedByRenewal({ key, qualifier }: ComparableField): boolean {
  return key === 'birth_date' || qualifier === 'plate_number';
}

function isRenewal(newer: ComparableDocument, older: ComparableDocument): boolean {
  const { matches, conflicts } = compareFields(newer, older);
  if (conflicts.some(isUnchangedByRenewal) || insuresAnotherPerson(newer, older)) return false;
  // An ID or licence number stays with its holder, however the name is spelled or read.
  const hasSameNumber = matches.some((field) => field.key === 'document_number');
  // A document that was entered by hand has no subtype.
  if (newer.subtype !== older.subtype) return older.subtype === null && hasSameNumber;
  return hasSameNumber || compareHolders(newer, older) === 'same';
}

/** Returns the latest passport, ID, licence or policy of the same person that expires before `newer`. */
export function findRenewedDocument(database: Database, newer: ComparableDocument): Document | null {
  const expiryDate = findField(newer.fields, 'expiry_date')?.dateValue;
  if (!expiryDate || !RENEWABLE_CATEGORIES.includes(newer.category)) return null;
  const candidates = listDocumentsExpiringBefore(database, newer.category, expiryDate);
  return candidates.find((older) => isRenewal(newer, older)) ?? null;
}
