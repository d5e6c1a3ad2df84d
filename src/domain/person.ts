import { foldText } from './fold-text';

/** Returns the key that spellings of `personName` share when they differ only in case, spacing or letter forms. */
export function getPersonKey(personName: string): string {
  return foldText(personName).replace(/[\s\p{P}]/gu, '');
}

/** Returns whether both names denote one person. Two absent names are equal. */
export function isSamePerson(leftName: string | null, rightName: string | null): boolean {
  return getPersonKey(leftName ?? '') === getPersonKey(rightName ?? '');
}
