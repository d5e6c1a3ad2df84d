import type { RecognizedLine, RecognizedPage } from '../../domain/recognized-line';
import { findLineBelow, getHorizontalOverlap, layOutPages, type TextLine } from './lay-out-pages';
import { uniteBoxes } from './span';

const BIDIRECTIONAL_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** `4000`, `4000 0566` */
const DIGIT_GROUPS_LINE = /^\d{4}(?: \d{4}){0,2}$/;
const CARD_GROUP_COUNT = 4;
/** In character widths: the widest gap that is only a space. */
const MAX_SPACE_WIDTH = 1.3;

function isDigitGroups(line: TextLine): boolean {
  return DIGIT_GROUPS_LINE.test(line.folded);
}

function listStackedGroups(line: TextLine | undefined, maxCount: number): TextLine[] {
  if (!line || maxCount === 0 || !isDigitGroups(line) || line.row.length > 1) return [];
  return [line, ...listStackedGroups(findLineBelow(line), maxCount - 1)];
}

/** Returns the row or the column of `line` when it holds the four groups of a card number. */
function findCardPieces(line: TextLine): TextLine[] | undefined {
  const pieces = line.row.length > 1 ? line.row : listStackedGroups(line, CARD_GROUP_COUNT);
  const isCardNumber =
    pieces.every(isDigitGroups) &&
    pieces.flatMap((piece) => piece.folded.split(' ')).length === CARD_GROUP_COUNT;
  return isCardNumber ? pieces : undefined;
}

/** Returns `line` and the pieces in its script that follow it at the distance of a space, in reading order. */
function findPhrasePieces(line: TextLine): TextLine[] {
  const next = line.row[line.row.indexOf(line) + (line.isRightToLeft ? -1 : 1)];
  if (
    !next ||
    next.words.length === 0 ||
    line.words.length === 0 ||
    next.isRightToLeft !== line.isRightToLeft
  ) {
    return [line];
  }
  const characterWidth =
    (line.right - line.left + next.right - next.left) / (line.folded + next.folded).length;
  const isAdjacent = Math.abs(getHorizontalOverlap(line, next)) < characterWidth * MAX_SPACE_WIDTH;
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

function joinSplitLines(lines: RecognizedLine[]): RecognizedLine[] {
  const groups = layOutPages([{ lines }])
    .map((line) => (findCardPieces(line) ?? findPhrasePieces(line)).map((piece) => piece.source))
    .filter((pieces) => pieces.length > 1)
    .sort((first, second) => second.length - first.length);

  const replacements = new Map<RecognizedLine, RecognizedLine[]>();
  for (const pieces of groups) {
    if (pieces.some((piece) => replacements.has(piece))) continue;
    pieces.forEach((piece, index) => replacements.set(piece, index === 0 ? [joinLines(pieces)] : []));
  }
  return lines.flatMap((line) => replacements.get(line) ?? line);
}

/**
 * Removes invisible direction marks and surplus white space from `page`, and joins the pieces into which
 * recognition has split a phrase or a card number.
 */
export function cleanPage(page: RecognizedPage): RecognizedPage {
  const lines = page.lines
    .map((line) => ({
      ...line,
      text: line.text.replace(BIDIRECTIONAL_CONTROLS, '').replace(/\s+/g, ' ').trim(),
    }))
    .filter((line) => line.text !== '');
  return { lines: joinSplitLines(lines) };
}
