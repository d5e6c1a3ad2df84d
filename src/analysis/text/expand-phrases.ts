import { foldText } from '../../domain/fold-text';

/** `{total|net|}` */
const ALTERNATIVES = /\{([^}]*)\}/;

function expandAlternatives(phrase: string): string[] {
  const alternatives = ALTERNATIVES.exec(phrase)?.[1];
  if (alternatives === undefined) return [phrase.trim().replace(/ +/g, ' ')];
  return alternatives.split('|').flatMap((word) => expandAlternatives(phrase.replace(ALTERNATIVES, word)));
}

/**
 * Returns the folded phrases of `phraseList`. Commas and line breaks separate phrases, and braces hold
 * alternatives: `{total|} amount due, to pay` gives `total amount due`, `amount due` and `to pay`.
 */
export function expandPhrases(phraseList: string): string[] {
  return foldText(phraseList).split(/[,\n]/).flatMap(expandAlternatives).filter(Boolean);
}

/**
 * Returns the source of a regular expression that matches any of `phrases`, longest first, with optional
 * spaces.
 */
export function createAlternation(phrases: Iterable<string>): string {
  return [...phrases]
    .sort((first, second) => second.length - first.length)
    .map((phrase) => phrase.replace(/[.$]/g, '\\$&').replaceAll(' ', ' ?'))
    .join('|');
}
