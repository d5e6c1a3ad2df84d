import type { RecognizedLine, RecognizedPage } from '../../domain/recognized-line';
import { findLineBelow, layOutPages, type TextLine } from './lay-out-pages';
import { uniteBoxes } from './span';

const BIDIRECTIONAL_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** `4000`, `4000 0566` */
const DIGIT_GROUPS_LINE = /^[0-9٠-٩۰-۹]{4}(?: [0-9٠-٩۰-۹]{4}){0,2}$/;
const CARD_GROUP_COUNT = 4;

function isDigitGroups(line: TextLine): boolean {
  return DIGIT_GROUPS_LINE.test(line.source.text);
}

function listStackedGroups(line: TextLine | undefined, maxCount: number): TextLine[] {
  if (!line || maxCount === 0 || !isDigitGroups(line) || line.row.length > 1) return [];
  return [line, ...listStackedGroups(findLineBelow(line), maxCount - 1)];
}

/** Returns the lines that hold four groups of four digits, starting with `line`: its whole row, or its column. */
function findCardPieces(line: TextLine): RecognizedLine[] {
  const pieces = line.row.length > 1 ? line.row : listStackedGroups(line, CARD_GROUP_COUNT);
  const groupCount = pieces.flatMap((piece) => piece.folded.split(' ')).length;
  return groupCount === CARD_GROUP_COUNT && pieces.every(isDigitGroups)
    ? pieces.map((piece) => piece.source)
    : [];
}

/** Engines return the widely spaced groups of a card number as separate lines, which redaction would miss. */
function joinCardGroups(lines: RecognizedLine[]): RecognizedLine[] {
  if (lines.filter((line) => DIGIT_GROUPS_LINE.test(line.text)).length < 2) return lines;
  return layOutPages([{ lines }]).reduce((joinedLines, line) => {
    const pieces = findCardPieces(line);
    if (pieces.length === 0 || !pieces.every((piece) => joinedLines.includes(piece))) return joinedLines;
    const joinedLine = {
      text: pieces.map((piece) => piece.text).join(' '),
      confidence: Math.min(...pieces.map((piece) => piece.confidence)),
      boundingBox: uniteBoxes(pieces.map((piece) => piece.boundingBox)),
      hasUnverifiedDigits: pieces.some((piece) => piece.hasUnverifiedDigits),
    };
    return joinedLines
      .map((other) => (other === pieces[0] ? joinedLine : other))
      .filter((other) => !pieces.includes(other));
  }, lines);
}

/** Removes invisible direction marks and surplus white space from `page`, and joins a split card number. */
export function cleanPage(page: RecognizedPage): RecognizedPage {
  const lines = page.lines
    .map((line) => ({
      ...line,
      text: line.text.replace(BIDIRECTIONAL_CONTROLS, '').replace(/\s+/g, ' ').trim(),
    }))
    .filter((line) => line.text !== '');
  return { lines: joinCardGroups(lines) };
}
