import { findField } from '../../../analysis/document-facts';
import type { Database } from '../../../database/database';
import { listDocumentsWithDates } from '../../../database/queries/related-documents';
import type { Document } from '../../../domain/document';
import { type ComparableDocument, type ComparableField, compareFields } from './compare-fields';
import { compareHolders, insuresAnotherPerson } from './compare-holders';

/** A birth date is the same on a renewed document, so it does not identify one. */
function isIdentifyingDate({ key, dateValue }: ComparableField): boolean {
  return dateValue !== null && key !== 'birth_date';
}

/**
 * Returns whether `scanned` has a deadline that `saved` has in none of its readings. A flagged date counts too,
 * because discarding the scan as a duplicate would lose its reminders.
 */
function hasNewDeadline(scanned: ComparableDocument, saved: ComparableDocument): boolean {
  return scanned.fields
    .filter(({ key }) => key === 'due_date' || key === 'expiry_date')
    .some(({ key, qualifier, dateValue, alternativeDates }) => {
      const savedDate = findField(saved.fields, key, qualifier)?.dateValue;
      return savedDate !== dateValue && !alternativeDates.some(({ date }) => date === savedDate);
    });
}

/** Two scans show one document when nothing conflicts, and a date matches along with a number or an amount. */
function isDuplicate(scanned: ComparableDocument, saved: ComparableDocument): boolean {
  const { matches, conflicts } = compareFields(scanned, saved);
  if (conflicts.length > 0 || !matches.some(isIdentifyingDate)) return false;
  if (hasNewDeadline(scanned, saved) || insuresAnotherPerson(scanned, saved)) return false;

  const matchedValues = matches.filter((field) => field.dateValue === null);
  if (matchedValues.some((field) => field.key !== 'amount')) return true;
  // An amount alone is weak evidence: the school fees of two children can be equal.
  return (
    matchedValues.length > 0 &&
    scanned.subtype === saved.subtype &&
    compareHolders(scanned, saved) !== 'different'
  );
}

/** Returns the saved document that `scanned` repeats. */
export function findDuplicate(database: Database, scanned: ComparableDocument): Document | null {
  const dates = scanned.fields.filter(isIdentifyingDate).flatMap((field) => field.dateValue ?? []);
  const candidates = listDocumentsWithDates(database, scanned.category, dates);
  return candidates.find((saved) => isDuplicate(scanned, saved)) ?? null;
}
