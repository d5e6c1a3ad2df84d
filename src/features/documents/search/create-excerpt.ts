import type { Passage } from '../../../database/schema/document-index';
import { type Language, LANGUAGES } from '../../../domain/language';
import { createSearchKey } from '../../../domain/search-key';
import { isolateGroupedNumbers } from '../../../i18n/bidi';

const MAX_LEADING_WORD_COUNT = 4;

export interface ExcerptWord {
  text: string;
  isMatch: boolean;
}

/** Returns whether each of `words` overlaps the first occurrence of a term. A term can span several words. */
function markMatchingWords(words: readonly string[], searchTerms: readonly string[]): boolean[] {
  const wordKeys = words.map(createSearchKey);
  const searchKey = wordKeys.join('');
  const ranges = searchTerms
    .map((term) => ({ start: searchKey.indexOf(term), length: term.length }))
    .filter(({ start }) => start >= 0);
  let wordEnd = 0;
  return wordKeys.map((wordKey) => {
    const wordStart = wordEnd;
    wordEnd += wordKey.length;
    return ranges.some(({ start, length }) => start < wordEnd && wordStart < start + length);
  });
}

/** Returns the words of `passage` from shortly before its first match, in `language` if that version matches. */
export function createExcerpt(
  passage: Passage,
  searchTerms: readonly string[],
  language: Language,
): ExcerptWord[] {
  const versions =
    typeof passage === 'string' ? [passage] : [language, ...LANGUAGES].map((code) => passage[code]);
  for (const version of versions) {
    const words = version.trim().split(/\s+/);
    const matches = markMatchingWords(words, searchTerms);
    if (!matches.includes(true)) continue;
    const startIndex = Math.max(0, matches.indexOf(true) - MAX_LEADING_WORD_COUNT);
    // A number's groups can be separate words, so the excerpt is isolated as a whole.
    const excerptWords = isolateGroupedNumbers(words.slice(startIndex).join(' '))
      .split(' ')
      .map((text, index) => ({ text, isMatch: matches[startIndex + index] === true }));
    return startIndex > 0 ? [{ text: '…', isMatch: false }, ...excerptWords] : excerptWords;
  }
  return [];
}
