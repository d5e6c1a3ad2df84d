import { getPersonKey } from '../../../domain/person';
import type { ComparableDocument } from './compare-fields';

/** Includes the printed names, because the user may have changed `personName` to a nickname. */
function listPersonKeys({ personName, fields }: ComparableDocument): string[] {
  const printedNames = fields.filter((field) => field.key === 'holder_name').map((field) => field.value.en);
  return [personName, ...printedNames].flatMap((name) => (name ? getPersonKey(name) : []));
}

/** Returns `unknown` when either document names no one. */
export function compareHolders(
  left: ComparableDocument,
  right: ComparableDocument,
): 'same' | 'different' | 'unknown' {
  const leftKeys = listPersonKeys(left);
  const rightKeys = listPersonKeys(right);
  if (leftKeys.length === 0 || rightKeys.length === 0) return 'unknown';
  return leftKeys.some((key) => rightKeys.includes(key)) ? 'same' : 'different';
}

/** The members of a family share one policy number, so only the name tells their cards apart. */
export function insuresAnotherPerson(left: ComparableDocument, right: ComparableDocument): boolean {
  return left.category === 'insurance' && compareHolders(left, right) === 'different';
}
