import type { RecognizedPage } from '../../domain/recognized-line';
import { joinSplitLines } from './join-split-lines';
import { layOutPages, type TextLine } from './lay-out-pages';

export interface CleanPages {
  pages: RecognizedPage[];
  /** The layout of `pages`. */
  lines: TextLine[];
}

const BIDIRECTIONAL_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

function cleanText(text: string): string {
  return text
    .replace(BIDIRECTIONAL_CONTROLS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Removes invisible characters and surplus white space from `recognizedPages`, and joins split lines. */
export function cleanPages(recognizedPages: readonly RecognizedPage[]): CleanPages {
  const pages = recognizedPages.map((page) => ({
    lines: page.lines
      .map((line) => ({ ...line, text: cleanText(line.text) }))
      .filter((line) => line.text !== ''),
  }));
  const lines = layOutPages(pages);
  const joinedPages = joinSplitLines(pages, lines);
  return joinedPages ? cleanPages(joinedPages) : { pages, lines };
}
