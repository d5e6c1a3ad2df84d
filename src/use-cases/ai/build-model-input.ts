import { countLetters } from '../../analysis/text/script';
import type { RedactedPage } from '../../domain/document-analysis';

/** The context holds 4,096 tokens, including the instructions, the schema and a response of up to 500. */
const MAX_TOKEN_COUNT = 2700;
const LETTERS_PER_TOKEN = 3;
/** A bilingual document is about half Latin letters. Below this share they are only names and codes. */
const MIN_LATIN_LETTER_SHARE = 0.3;

const ARABIC_SCRIPT_RUN = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC\u200C]+/g;

/** Counts each digit, symbol and line break as a token of its own. */
function estimateTokenCount(character: string): number {
  return /[a-z ]/i.test(character) ? 1 / LETTERS_PER_TOKEN : 1;
}

function truncateToContext(text: string): string {
  let tokenCount = 0;
  let length = 0;
  while (length < text.length && tokenCount < MAX_TOKEN_COUNT) {
    tokenCount += estimateTokenCount(text.charAt(length));
    length += 1;
  }
  return text.slice(0, length);
}

/**
 * Returns the start of the text of `pages` without Arabic script, which the model does not support.
 * Returns null when too little of the document would remain.
 */
export function buildModelInput(pages: readonly RedactedPage[]): string | null {
  const text = pages.map((page) => page.rawText).join('\n');
  const latinLetterCount = countLetters(text, 'latin');
  const letterCount = latinLetterCount + countLetters(text, 'arabic');
  if (latinLetterCount <= letterCount * MIN_LATIN_LETTER_SHARE) return null;
  const lines = text
    .split('\n')
    .map((line) => line.replace(ARABIC_SCRIPT_RUN, ' ').replace(/\s+/g, ' ').trim());
  return truncateToContext(lines.filter(Boolean).join('\n'));
}
