import { isValidCardNumber } from '../../domain/card-number';
import { extractDigits } from '../../domain/digits';
import type { RecognizedLine, RecognizedPage } from '../../domain/recognized-line';
import { findLineBelow, getHorizontalOverlap, type TextLine } from './lay-out-pages';
import { uniteBoxes } from './span';

/** `4000`, `4000 0566`, `822463` */
const DIGIT_GROUPS_LINE = /^\d{4,6}(?: \d{4,6}){0,2}$/;
/** `4000 0566 5566 5556`, `3782 822463 10005` */
const CARD_GROUPS = /^\d{4} (?:\d{4} \d{4} \d{4}|\d{6} \d{5})$/;
const CARD_GROUP_COUNT = 4;
/** `your card 4000 0566`, and the `5566 5556 was charged` that continues it */
const TRAILING_GROUPS = /[^\d ] (\d{4}(?:[ -]\d{4}){0,2})-?$/;
const LEADING_GROUPS = /^\d{4}(?:[ -]\d{4}){0,2}(?![\d/-])/;
/** In character widths: the widest gap that is only a space. */
const MAX_SPACE_WIDTH = 1.3;
/** Tills pad the parts of a date to a fixed width. */
const MAX_DATE_GAP_WIDTH = 4;

function isDigitGroups(line: TextLine): boolean {
  return DIGIT_GROUPS_LINE.test(line.folded);
}

function listStackedGroups(line: TextLine | undefined, maxCount: number): TextLine[] {
  if (!line || maxCount === 0 || !isDigitGroups(line) || line.row.length > 1) return [];
  return [line, ...listStackedGroups(findLineBelow(line), maxCount - 1)];
}

/** Returns the row or the column of `line` when it holds the groups of a card number. */
function findCardPieces(line: TextLine): TextLine[] | undefined {
  if (!isDigitGroups(line)) return undefined;
  const pieces =
    line.row.length > 1 ? line.row.filter(isDigitGroups) : listStackedGroups(line, CARD_GROUP_COUNT);
  const text = pieces.map((piece) => piece.folded).join(' ');
  // Among other cells, four numbers may as well be meter readings.
  const isAlone = pieces.length >= line.row.length;
  return CARD_GROUPS.test(text) && (isAlone || isValidCardNumber(extractDigits(text))) ? pieces : undefined;
}

/** Returns `line` and the next one when a line break in a sentence splits a valid card number. */
function findWrappedCardPieces(line: TextLine): TextLine[] | undefined {
  const head = TRAILING_GROUPS.exec(line.folded)?.[1];
  const nextLine = head && findLineBelow(line);
  const tail = nextLine && LEADING_GROUPS.exec(nextLine.folded)?.[0];
  return tail && isValidCardNumber(extractDigits(head + tail)) ? [line, nextLine] : undefined;
}

/** Adjacent numbers are separate table cells, except in a date such as `April`, `1,`, `2016`. */
function getMaxGapWidth(line: TextLine, next: TextLine): number {
  if (line.words.length > 0 && next.words.length > 0) return MAX_SPACE_WIDTH;
  const continuesDate =
    /^\d{1,2},(?: \d{4})?$/.test(next.folded) || (/\d,$/.test(line.folded) && /^\d{4}$/.test(next.folded));
  return continuesDate ? MAX_DATE_GAP_WIDTH : 0;
}

/**
 * Returns `line` and the pieces in its script that follow it at the distance of a space, in reading order.
 */
function findPhrasePieces(line: TextLine): TextLine[] {
  const next = line.row[line.row.indexOf(line) + (line.isRightToLeft ? -1 : 1)];
  if (!next || next.isRightToLeft !== line.isRightToLeft) return [line];
  const characterWidth =
    (line.right - line.left + next.right - next.left) / (line.folded + next.folded).length;
  const isAdjacent = Math.abs(getHorizontalOverlap(line, next)) < characterWidth * getMaxGapWidth(line, next);
  return isAdjacent ? [line, ...findPhrasePieces(next)] : [line];
}

function joinLines(pieces: readonly RecognizedLine[]): RecognizedLine {
  return {
    text: pieces.map((piece) => piece.text).join(' '),
    confidence: Math.min(...pieces.map((piece) => piece.confidence)),
    boundingBox: uniteBoxes(pieces.map((piece) => piece.boundingBox)),
    hasUnverifiedDigits: pieces.some((piece) => piece.hasUnverifiedDigits),
  };
}

/**
 * Joins the pieces into which recognition has split a phrase or a card number. `lines` is the layout of
 * `pages`. Returns null when nothing is split.
 */
export function joinSplitLines(
  pages: readonly RecognizedPage[],
  lines: readonly TextLine[],
): RecognizedPage[] | null {
  const groups = lines
    .map((line) =>
      (findCardPieces(line) ?? findWrappedCardPieces(line) ?? findPhrasePieces(line)).map(
        (piece) => piece.source,
      ),
    )
    .filter((pieces) => pieces.length > 1)
    .sort((first, second) => second.length - first.length);
  if (groups.length === 0) return null;

  const replacements = new Map<RecognizedLine, RecognizedLine[]>();
  for (const pieces of groups) {
    if (pieces.some((piece) => replacements.has(piece))) continue;
    pieces.forEach((piece, index) => replacements.set(piece, index === 0 ? [joinLines(pieces)] : []));
  }
  return pages.map((page) => ({ lines: page.lines.flatMap((line) => replacements.get(line) ?? line) }));
}
